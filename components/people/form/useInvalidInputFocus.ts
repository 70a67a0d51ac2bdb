import { getIn } from 'formik';
import { useRef, type RefCallback, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '../../../constants/theme';

/** Returns the ref for the input whose value is at the Formik path `path`. */
export type RegisterInput = (path: string) => RefCallback<TextInput>;

type InvalidInputFocus = {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the only child of the scroll view. */
  contentRef: RefObject<View | null>;
  registerInput: RegisterInput;
  focusFirstInvalidInput(errors: object): void;
};

/** Keeps the input's label in view. */
const SCROLL_MARGIN = spacing.xxl;

export function useInvalidInputFocus(): InvalidInputFocus {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // A map iterates in insertion order, and React attaches refs from the top of the form down.
  const inputsRef = useRef(new Map<string, TextInput | null>());

  const registerInput: RegisterInput = (path) => (input) => {
    inputsRef.current.set(path, input);
  };

  function focusFirstInvalidInput(errors: object): void {
    const [, input] = [...inputsRef.current].find(([path]) => getIn(errors, path)) ?? [];
    if (!input || !contentRef.current) return;
    input.focus();
    // Focusing does not scroll to an input that already had the focus.
    input.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }

  return { scrollViewRef, contentRef, registerInput, focusFirstInvalidInput };
}
