import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { formatInteger } from '../../domain/formatting';
import { listNeighbors } from '../../domain/graph/listNeighbors';
import { computeRadialLayout } from '../../domain/recall/computeRadialLayout';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectGraph } from '../../store/selectors';
import { GraphDrawing } from '../map/GraphDrawing';
import { useOpenPerson } from '../people/useOpenPerson';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { buildRadialDrawing } from './buildRadialDrawing';

type Props = { personId: string };

const UNNAMED_DOT_SCALE = 0.34;

/**
 * Draws a person's connections around them; a named dot opens that person. Screen readers skip it,
 * so put a list of the connections beside it.
 */
export function RadialMap({ personId }: Props): ReactNode {
  const openPerson = useOpenPerson();
  const [width, setWidth] = useState(0);
  // After a save, the text of the screen updates first and the drawing follows.
  const graph = useDeferredValue(useFocusedSelector(selectGraph));
  const neighbors = useMemo(() => listNeighbors(graph, personId), [graph, personId]);
  const nodeIndex = graph.nodeIndexById.get(personId);
  if (nodeIndex === undefined) return null;

  const layout = computeRadialLayout(neighbors.length, width);
  const size = { width, height: layout.height };
  const { nodes, links, unnamedNodes } = buildRadialDrawing(
    graph.nodes[nodeIndex],
    neighbors,
    layout,
  );

  return (
    <View
      aria-hidden
      testID="radial-map"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: layout.height }}
    >
      {unnamedNodes.length > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <GraphDrawing size={size} nodes={unnamedNodes} links={[]} dotScale={UNNAMED_DOT_SCALE} />
          <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.remainder}>
            +{formatInteger(neighbors.length - layout.namedPoints.length)} more
          </AppText>
        </View>
      )}
      <GraphDrawing size={size} nodes={nodes} links={links} />
      {nodes.slice(1).map(({ id, x, y }) => (
        <Touchable
          key={id}
          tabIndex={-1}
          onPress={() => openPerson(id)}
          style={[styles.touchTarget, { left: x, top: y }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  remainder: { position: 'absolute', right: spacing.ms, bottom: spacing.xs },
  touchTarget: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
  },
});
