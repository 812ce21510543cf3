import { View, type ViewProps } from 'react-native';
import { createStyles } from './create-styles.ts';
import { RADIUS, SPACING } from './theme.ts';

/** `isFlush` removes the padding, for a group of `ListRow`s. */
export function Card({ style, isFlush = false, ...props }: ViewProps & { isFlush?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
