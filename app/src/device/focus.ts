import type { Ref } from 'react';
import type { TextInputProps, View } from 'react-native';

/** For a screen's outermost view. A phone moves a screen reader to a new screen by itself. */
export function useScreenFocus(): Ref<View> {
  return null;
}

/** For a form's input. On a phone, Return only puts the keyboard away. */
export const submitsOnEnter: (
  submit: () => void,
  wraps: boolean,
) => TextInputProps = (_submit, wraps) =>
  wraps ? { submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' } : {};
