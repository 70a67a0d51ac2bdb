import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors } from '../../constants/theme';
import type { Snippet } from '../../domain/search/extractSnippet';

type Props = { snippet: Snippet };

/** Highlights the matches of `snippet`. Put it inside an `AppText`. */
export function SnippetText({ snippet }: Props): ReactNode {
  return snippet.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: colors.accent },
});
