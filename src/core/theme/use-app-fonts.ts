import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Doto_900Black } from '@expo-google-fonts/doto/900Black';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from './theme';

/** Returns true once loading has ended. After a failure, the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: AtkinsonHyperlegibleNext_500Medium,
    [FONT_FAMILIES.bold]: AtkinsonHyperlegibleNext_700Bold,
    [FONT_FAMILIES.dotMatrix]: Doto_900Black,
  });
  return isLoaded || error !== null;
}
