import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { FONTS } from './theme.ts';

/** True once loading has ended; after a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.display]: DelaGothicOne_400Regular,
    [FONTS.regular]: Figtree_400Regular,
    [FONTS.semibold]: Figtree_600SemiBold,
    [FONTS.bold]: Figtree_700Bold,
  });
  return isLoaded || error !== null;
}
