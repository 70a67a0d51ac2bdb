import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

type DebouncedQuery = {
  /** The content of the search field. */
  typedText: string;
  /** Follows `typedText` once typing pauses. */
  query: string;
  handleChangeText(text: string): void;
  /** Sets `typedText` and `query` without a delay. */
  replaceQuery(text: string): void;
};

const SEARCH_DEBOUNCE_MS = 150;

export function useDebouncedQuery(): DebouncedQuery {
  const [typedText, setTypedText] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DEBOUNCE_MS);

  function handleChangeText(text: string): void {
    setTypedText(text);
    scheduleQuery(text);
  }

  function replaceQuery(text: string): void {
    handleChangeText(text);
    scheduleQuery.flush();
  }

  return { typedText, query, handleChangeText, replaceQuery };
}
