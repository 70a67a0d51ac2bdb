import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fonts } from '../../constants/theme';

const FONT_TIMEOUT_MS = 3000;

const FONT_SOURCES = {
  [fonts.serif]: CormorantGaramond_600SemiBold,
  [fonts.serifItalic]: CormorantGaramond_500Medium_Italic,
  [fonts.sans]: DMSans_400Regular,
  [fonts.sansMedium]: DMSans_500Medium,
  [fonts.sansSemiBold]: DMSans_600SemiBold,
  ...Ionicons.font,
};

/** Returns true once the fonts have loaded, failed or timed out; system fonts then stand in. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isSettled = isLoaded || error !== null || hasTimedOut;

  useEffect(() => {
    if (isSettled) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), FONT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSettled]);

  return isSettled;
}
