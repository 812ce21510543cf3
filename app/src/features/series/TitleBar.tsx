import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme.ts';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** Keeps scrolled content clear of the status bar and the back button. */
export function TitleBar({ title }: { title: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(120)}
      style={[styles.bar, { height: top + BAR_HEIGHT, paddingTop: top }]}
    >
      <Text variant="heading" numberOfLines={1}>
        {title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingLeft: SPACING.lg + MIN_TOUCH_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.background,
  },
}));
