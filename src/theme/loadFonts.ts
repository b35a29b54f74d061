import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

/** Registers the bundled text and icon fonts. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: NotoSansJP_400Regular,
    [FONT_FAMILIES.strong]: NotoSansJP_700Bold,
    ...Ionicons.font,
  });
}
