import type { ReactNode } from 'react';

import { LAYOUT_PROMPT_PENDING } from '../../domain/deviceValues';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { IconButton } from '../ui/IconButton';
import { TextButton } from '../ui/TextButton';
import { MapLegend } from './MapLegend';
import { MapNotice } from './MapNotice';
import { CONNECTION_HINT_DISMISSED } from './usePersonSelection';

type Props = { shownCount: number; onLayoutPress(): unknown };

/** Shows the offer to tidy up, else the one-time hint on connecting people, else the legend. */
export function MapGuidance({ shownCount, onLayoutPress }: Props): ReactNode {
  const [isPromptPending, setIsPromptPending] = useDeviceValue(LAYOUT_PROMPT_PENDING);
  const [isHintDismissed, setIsHintDismissed] = useDeviceValue(CONNECTION_HINT_DISMISSED);

  if (shownCount >= 2 && isPromptPending) {
    return (
      <MapNotice message="Bring your groups together?">
        <TextButton
          variant="captionStrong"
          label="Tidy up"
          accessibilityLabel="Tidy up now"
          onPress={onLayoutPress}
        />
        <IconButton
          icon="close-outline"
          label="Not now"
          onPress={() => setIsPromptPending(false)}
        />
      </MapNotice>
    );
  }
  if (shownCount >= 2 && !isHintDismissed) {
    return (
      <MapNotice message="Hold one person, then tap another to connect them.">
        <IconButton
          icon="close-outline"
          label="Dismiss hint"
          onPress={() => setIsHintDismissed(true)}
        />
      </MapNotice>
    );
  }
  return <MapLegend />;
}
