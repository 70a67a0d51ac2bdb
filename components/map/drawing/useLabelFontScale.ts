import { useWindowDimensions } from 'react-native';

/** Larger labels would leave room for only a few names. */
const MAX_LABEL_FONT_SCALE = 1.4;

export function useLabelFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
}
