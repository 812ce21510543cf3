import { decrementChapter, incrementChapter } from '@tracker/core/library/actions/chapters';
import type { LibraryAction } from '@tracker/core/library/edit';
import { getChapter } from '@tracker/core/library/selectors';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { MAX_CHAPTER } from '@tracker/core/limits';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { createStyles } from '../../ui/create-styles.ts';
import { Seal } from '../../ui/Seal.tsx';
import { Text } from '../../ui/Text.tsx';
import { Touchable } from '../../ui/Touchable.tsx';

interface ChapterButtonProps {
  series: Pick<SeriesDisplay, 'id' | 'title'>;
  /** The drawn size; the touch target is never under 44 points. */
  size: number;
  onStep?: () => void;
}

function useStepChapter(seriesId: string, onStep?: () => void) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const { library } = useRuntime();
  const runAction = useLibraryAction();
  const announceChapter = () => {
    const chapter = formatChapter(getChapter(library.getState(), seriesId));
    AccessibilityInfo.announceForAccessibility(t('series.chapter.long', { chapter }));
  };
  return (action: LibraryAction) => {
    onStep?.();
    playTapHaptic();
    void runAction(action, { onCommit: announceChapter });
  };
}

export function IncrementButton({ series, size, onStep }: ChapterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepChapter = useStepChapter(series.id, onStep);
  const isDisabled = useLibrary((state) => getChapter(state, series.id) >= MAX_CHAPTER);
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.16 * pressDepth.get() }, { rotate: `${-8 * pressDepth.get()}deg` }],
  }));
  const handlePress = () => {
    stepChapter(incrementChapter(series.id));
    pressDepth.set(withSequence(withTiming(1, { duration: 50 }), withTiming(0, { duration: 180 })));
  };
  return (
    <Touchable
      label={t('series.chapter.increment', { title: series.title })}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View style={pressStyle}>
        <Seal size={size} />
      </Animated.View>
    </Touchable>
  );
}

export function DecrementButton({ series, size, onStep }: ChapterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepChapter = useStepChapter(series.id, onStep);
  const isDisabled = useLibrary((state) => getChapter(state, series.id) === 0);
  return (
    <Touchable
      label={t('series.chapter.decrement', { title: series.title })}
      disabled={isDisabled}
      onPress={() => stepChapter(decrementChapter(series.id))}
      style={styles.target}
    >
      <View style={[styles.decrement, { width: size, height: size, borderRadius: size / 4 }]}>
        <Text variant={size < 40 ? 'badge' : 'bodyStrong'} maxFontSizeMultiplier={1.3}>
          −1
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  decrement: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
