import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { splitTextIntoChunks } from '../../domain/splitTextIntoChunks';
import { AppText } from './AppText';

type Props = { text: string };

/** Displays text of any length. iOS draws each `Text` as one bitmap, and a tall one stays blank. */
export function ChunkedText({ text }: Props): ReactNode {
  const chunks = useMemo(() => splitTextIntoChunks(text), [text]);
  return (
    <View testID="chunked-text">
      {chunks.map((chunk, index) => (
        <AppText key={index} selectable>
          {formatChunk(chunk)}
        </AppText>
      ))}
    </View>
  );
}

/** Drops the final line break, since the next chunk starts on a new line already. */
function formatChunk(chunk: string): string {
  const text = chunk.replace(/\r?\n$/, '');
  // An empty last line has no height unless it holds a character.
  return text === '' || text.endsWith('\n') ? `${text}\u00a0` : text;
}
