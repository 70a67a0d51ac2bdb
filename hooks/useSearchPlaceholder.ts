import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** At the default text size. */
const MIN_FULL_PLACEHOLDER_WIDTH = 350;

/** Returns `fullPlaceholder`, or "Search" where a field that shares its row would clip it. */
export function useSearchPlaceholder(fullPlaceholder: string): string {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width < MIN_FULL_PLACEHOLDER_WIDTH * fontScale ? 'Search' : fullPlaceholder;
}
