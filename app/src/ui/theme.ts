import { useColorScheme, useWindowDimensions } from 'react-native';

export const DARK_COLORS = {
  background: '#0E0D10',
  surface: '#18161B',
  surfaceRaised: '#242128',
  border: '#35313B',
  text: '#F6F1EA',
  textMuted: '#AAA3AF',
  accent: '#FF5A3C',
  onAccent: '#1A0703',
  accentSoft: '#331713',
  success: '#5FD39A',
  warning: '#F5BD4F',
  danger: '#FF8098',
  scrim: 'rgba(5, 4, 6, 0.72)',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceRaised: '#F0EBE3',
  border: '#DDD5CA',
  text: '#17141A',
  textMuted: '#625B66',
  accent: '#C42A0B',
  onAccent: '#FFFFFF',
  accentSoft: '#FDEAE3',
  success: '#146C43',
  warning: '#845400',
  danger: '#B3123C',
  scrim: 'rgba(23, 20, 26, 0.5)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_WIDTH = { narrow: 640, wide: 1200 } as const;
const WIDE_LAYOUT_MIN_WIDTH = 840;

export const FONTS = {
  display: 'DelaGothicOne_400Regular',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONTS.display, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: FONTS.display, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} as const;

export function useIsDark(): boolean {
  return useColorScheme() !== 'light';
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
