import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles } from './create-styles.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;
const TAB_BAR_CLEARANCE = 72;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

function presentToast(content: ToastContent): void {
  const visibilityTime = content.action || content.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'message', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** A toast draws under an open sheet; show errors of a sheet inside it. */
export function showToast(message: string, action?: ToastContent['action']): void {
  presentToast({ message, action });
}

export function showErrorToast(message: string): void {
  presentToast({ message, isError: true });
}

function ToastMessage({ message, action, isError }: ToastContent) {
  const styles = useStyles();
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, !action && styles.passThrough]}
    >
      {isError && <Icon icon={CircleAlert} color="background" />}
      <Text variant="label" color="background" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="background" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }) => isVisible && <ToastMessage {...(props as ToastContent)} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  passThrough: { pointerEvents: 'none' },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, marginVertical: SPACING.md },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
