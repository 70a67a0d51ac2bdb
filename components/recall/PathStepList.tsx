import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getConnectionSentence } from '../../domain/connections/connectionSentence';
import type { Graph } from '../../domain/graph/buildGraph';
import type { GraphPath } from '../../domain/graph/findShortestPath';
import { listMutualNeighbors } from '../../domain/graph/listNeighbors';
import { PersonRow } from '../search/PersonRow';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { PathStep } from './PathStep';
import { SheetList } from './SheetList';
import { useMapFocusActions } from './useMapFocusActions';

type Props = { graph: Graph; path: GraphPath };

/** Spells out `path`. If it has two steps, it also lists everyone whom both ends know. */
export function PathStepList({ graph, path }: Props): ReactNode {
  const { focusPerson } = useMapFocusActions();
  const people = path.nodeIndexes.map((nodeIndex) => graph.nodes[nodeIndex]);
  const sentences = path.edges.map(({ connection }, index) =>
    getConnectionSentence(connection, people[index], people[index + 1]),
  );
  if (sentences.length !== 2) {
    return <SheetList data={sentences} renderItem={({ item }) => <PathStep sentence={item} />} />;
  }

  const mutualNeighbors = listMutualNeighbors(graph, people[0].id, people[2].id);
  return (
    <SheetList
      data={mutualNeighbors}
      renderItem={({ item }) => <PersonRow person={item} onPress={focusPerson} />}
      ListHeaderComponent={
        <>
          <PathStep sentence={sentences[0]} />
          <Divider />
          <PathStep sentence={sentences[1]} />
          <Section title="They both know" count={mutualNeighbors.length} style={styles.heading} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.ms },
});
