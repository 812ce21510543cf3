import { View } from 'react-native';
import { createStyles } from './create-styles.ts';
import { RADIUS } from './theme.ts';

/** `fraction` is clamped to [0, 1]. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.accent },
}));
