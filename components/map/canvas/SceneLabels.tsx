import type { ReactNode } from 'react';
import type { AccessibilityActionInfo, ViewProps } from 'react-native';

import { closenessStyles } from '../../../constants/theme';
import { formatCount } from '../../../domain/formatting';
import type { Label } from '../../../domain/map/drawing';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { selectGraph } from '../../../store/selectors';
import { DrawingLabel } from '../drawing/DrawingLabel';

type Props = {
  labels: readonly Label[];
  textScale: number;
  onPersonPress(personId: string): void;
  onPersonLongPress(personId: string): void;
};

const PERSON_ACTIONS: AccessibilityActionInfo[] = [
  { name: 'activate', label: 'Open' },
  { name: 'connect', label: 'Connect to someone' },
];

/** The labels of a scene. For a screen reader, each name stands for its dot. */
export function SceneLabels({
  labels,
  textScale,
  onPersonPress,
  onPersonLongPress,
}: Props): ReactNode {
  const graph = useFocusedSelector(selectGraph);

  function getPersonProps(personId: string): ViewProps {
    const index = graph.nodeIndexById.get(personId);
    if (index === undefined) return {};
    const { name, closeness } = graph.nodes[index];
    const connectionCount = formatCount(graph.adjacency[index].length, 'connection');
    return {
      accessible: true,
      role: 'button',
      'aria-label': `${name}, ${closenessStyles[closeness].label}, ${connectionCount}`,
      accessibilityActions: PERSON_ACTIONS,
      onAccessibilityTap: () => onPersonPress(personId),
      onAccessibilityAction: ({ nativeEvent }) =>
        nativeEvent.actionName === 'connect'
          ? onPersonLongPress(personId)
          : onPersonPress(personId),
    };
  }

  return labels.map((label) => (
    <DrawingLabel
      key={`${label.kind}-${label.id}`}
      testID={`label-${label.kind}-${label.id}`}
      aria-hidden={label.kind === 'link'}
      label={label}
      textScale={textScale}
      {...(label.kind === 'name' && getPersonProps(label.id))}
    />
  ));
}
