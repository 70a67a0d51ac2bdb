import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createAutosaver, type Autosaver } from '../../domain/journal/autosaver';
import {
  EMPTY_ENTRY_CONTENT,
  isEntryEmpty,
  type EntryContent,
} from '../../domain/journal/entryContent';
import type { LocalDate } from '../../domain/types';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { loadEntryContent, saveEntryContent } from '../../store/entryApi';
import { useAppDispatch } from '../../store/hooks';

type ContentUpdate = (content: EntryContent) => EntryContent;

export type EntryDraft = {
  loadStatus: 'loading' | 'failed' | 'found' | 'notFound';
  /** The content as of the last load or change of attendees. Typing does not update it. */
  renderedContent: EntryContent;
  /** Increases when a load replaces the content. Uncontrolled inputs are keyed on it. */
  revision: number;
  isEmpty: boolean;
  autosaver: Autosaver<EntryContent>;
  reloadContent(): Promise<void>;
  /** Applies a keystroke without a render, and schedules a save. */
  updateText(update: ContentUpdate): void;
  /** Renders the change and saves at once. */
  updateAttendees(update: ContentUpdate): void;
  deleteEntry(): Promise<void>;
};

export function useEntryDraft(date: LocalDate): EntryDraft {
  const dispatch = useAppDispatch();
  const isFocused = useIsScreenFocused();
  const contentRef = useRef(EMPTY_ENTRY_CONTENT);
  const [loadStatus, setLoadStatus] = useState<EntryDraft['loadStatus']>('loading');
  const [renderedContent, setRenderedContent] = useState(EMPTY_ENTRY_CONTENT);
  const [revision, setRevision] = useState(0);
  const [isEmpty, setIsEmpty] = useState(true);
  const [autosaver] = useState(() =>
    createAutosaver((content: EntryContent) => dispatch(saveEntryContent(date, content))),
  );

  function setContent(content: EntryContent): void {
    const isNowEmpty = isEntryEmpty(content);
    if (isNowEmpty !== isEntryEmpty(contentRef.current)) setIsEmpty(isNowEmpty);
    contentRef.current = content;
  }

  /** Never replaces content that is unsaved or that changed during the read. */
  async function reloadContent(): Promise<void> {
    const previousContent = contentRef.current;
    if (!(await autosaver.flushChanges())) return;
    await dispatch(loadEntryContent(date)).then(
      (storedContent) => {
        const content = storedContent ?? EMPTY_ENTRY_CONTENT;
        const isOutdated = JSON.stringify(content) !== JSON.stringify(previousContent);
        if (isOutdated && contentRef.current === previousContent) {
          setContent(content);
          setRevision((previousRevision) => previousRevision + 1);
        }
        setRenderedContent(contentRef.current);
        setLoadStatus(storedContent === null ? 'notFound' : 'found');
      },
      () => setLoadStatus('failed'),
    );
  }

  function updateText(update: ContentUpdate): void {
    setContent(update(contentRef.current));
    autosaver.scheduleSave(contentRef.current);
  }

  function updateAttendees(update: ContentUpdate): void {
    updateText(update);
    setRenderedContent(contentRef.current);
    autosaver.flushChanges();
  }

  async function deleteEntry(): Promise<void> {
    autosaver.discardChanges();
    await dispatch(saveEntryContent(date, EMPTY_ENTRY_CONTENT)).catch((error: unknown) => {
      autosaver.scheduleSave(contentRef.current);
      throw error;
    });
  }

  // A screen above this one can edit the same entry or delete an attendee.
  const handleFocus = useEffectEvent(reloadContent);
  useEffect(() => {
    if (!isFocused) return undefined;
    handleFocus();
    return () => {
      autosaver.flushChanges();
    };
  }, [isFocused, autosaver]);

  // iOS can terminate an app from the app switcher while it is only inactive.
  useAppStateChange('inactive', autosaver.flushChanges);
  useAppStateChange('background', autosaver.flushChanges);

  return {
    loadStatus,
    renderedContent,
    revision,
    isEmpty,
    autosaver,
    reloadContent,
    updateText,
    updateAttendees,
    deleteEntry,
  };
}
