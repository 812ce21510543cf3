import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './create-styles.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { RADIUS, SPACING, useIsWideLayout } from './theme.ts';
import { useModalPresentation } from './use-modal-presentation.ts';

const ENTER_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: '160ms',
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  title: string;
  /** Called for the close button, the backdrop, Escape and the Android back button. */
  onClose: () => void;
  /** `padded` and `flush` scroll; `fill` gives a fixed height to a child that scrolls itself. */
  layout?: 'padded' | 'flush' | 'fill';
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A bottom sheet, or a centred dialog in a wide window. It is open while it is mounted. */
export function Sheet({ title, onClose, layout = 'padded', footer, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isMotionReduced = useReducedMotion();
  const { attemptCount, onShow } = useModalPresentation();
  if (attemptCount === 0) return null;
  return (
    <Modal
      key={attemptCount}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            isWide && styles.wideContainer,
            { paddingTop: insets.top + SPACING.xl },
          ]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isWide && styles.dialog,
              layout === 'fill' && styles.tallSheet,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
              !isMotionReduced && ENTER_ANIMATION,
            ]}
          >
            <View style={styles.header}>
              <Text
                variant="heading"
                role="heading"
                aria-level={2}
                numberOfLines={3}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {layout === 'fill' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layout === 'padded' && styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  wideContainer: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  dialog: { borderRadius: RADIUS.xl, marginBottom: SPACING.xl },
  tallSheet: { height: 720 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  fill: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
