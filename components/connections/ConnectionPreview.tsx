import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import type { LabelDirection } from '../../domain/connections/connectionInput';
import type { PersonSummary } from '../../domain/types';
import { GraphDrawing, type DrawingLink, type DrawingNode } from '../map/GraphDrawing';

type Props = {
  source?: PersonSummary;
  target?: PersonSummary;
  label: string;
  direction: LabelDirection;
};

const HEIGHT = 76;
const NODE_Y = 34;
const NODE_INSET = 52;

/** Draws the connection as the map will. A person who is not chosen yet is a dimmed dot. */
export function ConnectionPreview({ source, target, label, direction }: Props): ReactNode {
  const width = useSafeAreaFrame().width - 2 * spacing.md;
  const isReversed = direction === 'reverse';
  const nodes = [
    createNode('source', source, NODE_INSET),
    createNode('target', target, width - NODE_INSET),
  ];
  const link: DrawingLink = {
    id: 'connection',
    sourceIndex: isReversed ? 1 : 0,
    targetIndex: isReversed ? 0 : 1,
    label: label || null,
    isDirected: label !== '' && direction !== 'undirected',
    emphasis: source && target ? 'highlighted' : 'dimmed',
  };

  return (
    <View style={styles.preview}>
      <GraphDrawing size={{ width, height: HEIGHT }} nodes={nodes} links={[link]} />
    </View>
  );
}

function createNode(id: string, person: PersonSummary | undefined, x: number): DrawingNode {
  if (person === undefined) return { id, name: '', closeness: 1, x, y: NODE_Y, emphasis: 'dimmed' };
  return { id, name: person.name, closeness: person.closeness, x, y: NODE_Y, emphasis: 'normal' };
}

const styles = StyleSheet.create({
  preview: { paddingVertical: spacing.sm },
});
