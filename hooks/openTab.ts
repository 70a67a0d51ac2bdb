import { router } from 'expo-router';

/** Shows the tab at `path` and closes the screens above it. A form with changes asks first. */
export function openTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
