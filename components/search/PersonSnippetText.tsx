import type { ReactNode } from 'react';

import { formatShortDate } from '../../domain/formatting';
import type { SearchSource } from '../../domain/search/personSearch';
import { sliceExcerpt } from '../../domain/search/sliceExcerpt';
import type { LocalDate } from '../../domain/types';
import { useToday } from '../../hooks/useToday';
import { useGetPersonSnippetQuery } from '../../store/searchApi';
import { SnippetText } from './SnippetText';

type Props = { personId: string; terms: string[] };

const SOURCE_LABELS = { group: 'Group', tag: 'Tag', notes: 'Notes' };
const MAX_FIELD_NAME_LENGTH = 16;
const NO_BREAK_SPACE = '\u00a0';

function formatSourceLabel(source: SearchSource, today: LocalDate): string {
  if (source.kind === 'field') return sliceExcerpt(source.title, 0, MAX_FIELD_NAME_LENGTH);
  if (source.kind === 'entryNote') return formatShortDate(source.title, today);
  return SOURCE_LABELS[source.kind];
}

/** Loads and shows where a person matches `terms`. Put it inside an `AppText`. */
export function PersonSnippetText({ personId, terms }: Props): ReactNode {
  const today = useToday();
  const { data } = useGetPersonSnippetQuery({ personId, terms });
  // The space reserves the line's height.
  if (!data) return NO_BREAK_SPACE;
  return (
    <>
      {formatSourceLabel(data.source, today)}: <SnippetText snippet={data.snippet} />
    </>
  );
}
