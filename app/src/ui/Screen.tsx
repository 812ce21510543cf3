import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ButtonVariant } from './Button.tsx';
import { createStyles } from './create-styles.ts';
import { IconButton } from './IconButton.tsx';
import { Text } from './Text.tsx';
import { CONTENT_WIDTH, SPACING } from './theme.ts';

export function BackButton({ variant }: { variant?: ButtonVariant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenProps {
  /** Without a title there is no header, and the content handles the top inset. */
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  maxWidth?: keyof typeof CONTENT_WIDTH | 'full';
  children: ReactNode;
}

/** The frame of every screen: background, header, safe area, width and keyboard avoidance. */
export function Screen({
  title,
  isTab = false,
  headerActions,
  maxWidth = 'wide',
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.column, maxWidth !== 'full' && { maxWidth: CONTENT_WIDTH[maxWidth] }]}>
        {title !== undefined && (
          <View style={[styles.header, isTab && styles.tabHeader, { marginTop: insets.top }]}>
            {!isTab && <BackButton />}
            <Text
              variant={isTab ? 'title' : 'heading'}
              role="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
            {headerActions}
          </View>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Padded scrolling content that ends clear of the home indicator. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xxl },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  tabHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
