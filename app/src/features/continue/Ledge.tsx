import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { createStyles } from '../../ui/create-styles.ts';
import { SPACING } from '../../ui/theme.ts';
import { SHELF_COVER_HEIGHT } from './items/ShelfItem.tsx';

export const LEDGE_ITEM_GAP = SPACING.lg;
const TOP_PADDING = SPACING.xs;
const SURFACE_HEIGHT = 12;

interface LedgeProps {
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children: ReactNode;
}

/** One row of the shelf layout: items that scroll horizontally over a fixed board. */
export function Ledge({ scrollRef, children }: LedgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.ledge}>
      <View style={styles.board}>
        <View style={styles.boardSurface} />
        <View style={styles.boardEdge} />
        <LinearGradient
          colors={['rgba(0, 0, 0, 0.16)', 'rgba(0, 0, 0, 0)']}
          style={styles.shadow}
        />
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {children}
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  ledge: { paddingBottom: SPACING.lg },
  board: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: TOP_PADDING + SHELF_COVER_HEIGHT - SURFACE_HEIGHT + 4,
  },
  boardSurface: { height: SURFACE_HEIGHT, backgroundColor: colors.surfaceRaised },
  boardEdge: { height: 8, backgroundColor: colors.border },
  shadow: { height: 14 },
  items: { gap: LEDGE_ITEM_GAP, paddingHorizontal: SPACING.lg, paddingTop: TOP_PADDING },
}));
