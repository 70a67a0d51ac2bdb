import { clearInitialURL, getLinkingURL } from 'expo-linking';

type LinkEvent = { path: string; initial: boolean };

/**
 * The router mounts after the first unlock, and on Android it then reads only the launch intent.
 * expo-linking also holds a link that arrived in between. That link is cleared once it is routed,
 * or the router would open it again each time it mounts.
 */
export function resolveLinkPath({ path, initial }: LinkEvent): string {
  const pendingUrl = initial ? getLinkingURL() : null;
  clearInitialURL();
  return pendingUrl ?? path;
}
