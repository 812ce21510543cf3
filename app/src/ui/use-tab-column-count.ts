import { useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH, SPACING, useIsWideLayout } from './theme.ts';

export const SIDEBAR_WIDTH = 220;

/** How many columns of at least `columnWidth` fit in a tab's screen; known before any layout. */
export function useTabColumnCount(columnWidth: number): number {
  const { width } = useWindowDimensions();
  const sidebarWidth = useIsWideLayout() ? SIDEBAR_WIDTH : 0;
  const contentWidth = Math.min(width - sidebarWidth, CONTENT_WIDTH.wide) - 2 * SPACING.lg;
  return Math.max(1, Math.floor(contentWidth / columnWidth));
}
