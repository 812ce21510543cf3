import { decrementChapter, incrementChapter } from '@tracker/core/library/actions/chapters';
import type { LibraryAction } from '@tracker/core/library/edit';
import { getChapter } from '@tracker/core/library/selectors';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { MAX_CHAPTER } from '@tracker/core/limits';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { playTapHaptic } from '../../platform/haptics.ts';
import { Seal } from '../../ui/Seal.tsx';
import { useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const MINUS_ONE_PATH = 'M25 47h22v8H25zM63 31h10v38H62V44h-9v-7c6 0 9-2 10-6z';

interface ChapterButtonProps {
  series: Pick<SeriesDisplay, 'id' | 'title'>;
  /** The drawn size; the touch target is never under 44 points. */
  size: number;
  onStep?: () => void;
  style?: StyleProp<ViewStyle>;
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
    return runAction(action, { onCommit: announceChapter });
  };
}

export function IncrementButton({ series, size, onStep, style }: ChapterButtonProps) {
  const { t } = useTranslation();
  const stepChapter = useStepChapter(series.id, onStep);
  const isDisabled = useLibrary((state) => getChapter(state, series.id) >= MAX_CHAPTER);
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - 0.16 * pressDepth.get() }, { rotate: `${-8 * pressDepth.get()}deg` }],
  }));
  const handlePress = async () => {
    // The animation follows the commit, so that its frames do not delay the new number.
    if ((await stepChapter(incrementChapter(series.id))) !== 'committed') return;
    pressDepth.set(withSequence(withTiming(1, { duration: 50 }), withTiming(0, { duration: 180 })));
  };
  return (
    <Touchable
      label={t('series.chapter.increment', { title: series.title })}
      disabled={isDisabled}
      onPress={() => void handlePress()}
      style={[styles.target, style]}
    >
      <Animated.View style={pressStyle}>
        <Seal size={size} />
      </Animated.View>
    </Touchable>
  );
}

export function DecrementButton({ series, size, onStep, style }: ChapterButtonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const stepChapter = useStepChapter(series.id, onStep);
  const isDisabled = useLibrary((state) => getChapter(state, series.id) === 0);
  return (
    <Touchable
      label={t('series.chapter.decrement', { title: series.title })}
      disabled={isDisabled}
      onPress={() => void stepChapter(decrementChapter(series.id))}
      style={[styles.target, style]}
    >
      <Svg aria-hidden width={size} height={size} viewBox="-10 -10 120 120">
        <Rect x={-10} y={-10} width={120} height={120} rx={30} fill={colors.surfaceRaised} />
        <Path d={MINUS_ONE_PATH} fill={colors.text} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
