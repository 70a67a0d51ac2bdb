import { router, useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';

/**
 * Returns a function that closes the screens above the caller's. One of them can try to remove the
 * caller's screen, and would hide the dialog that asks whether to leave.
 */
export function useDismissCoveringScreens(): () => void {
  const navigation = useNavigation();
  const route = useRoute();

  return () => {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.toReversed().findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) router.dismiss(coveringCount);
  };
}
