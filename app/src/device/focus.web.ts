import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type Ref } from 'react';
import type { TextInputProps, View } from 'react-native';

function titleOf(screen: HTMLElement): HTMLElement | null {
  const title = screen.querySelector('h1');
  title?.setAttribute('tabindex', '-1');
  return title;
}

const isInUse = (element: Element | null): boolean =>
  Boolean(element?.closest('input, textarea, [aria-modal]')) &&
  !element?.closest('[aria-hidden=true]');

/** A new screen takes the focus on its title. One that is returned to has it where it was. */
export function useScreenFocus(): Ref<View> {
  const view = useRef<View>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const screen = view.current as unknown as HTMLElement;
      const last = lastFocused.current;
      if (!isInUse(document.activeElement))
        (last?.isConnected ? last : titleOf(screen))?.focus({
          preventScroll: true,
        });
      function remember({ target }: FocusEvent): void {
        // Coming back to a field would raise a touch screen's keyboard.
        lastFocused.current = hasKeys() ? (target as HTMLElement) : null;
      }
      screen.addEventListener('focusin', remember);
      return () => screen.removeEventListener('focusin', remember);
    }, []),
  );
  return view;
}

const hasKeys = (): boolean => !matchMedia('(pointer: coarse)').matches;

export function submitsOnEnter(
  submit: () => void,
  wraps: boolean,
): TextInputProps {
  if (!wraps)
    return hasKeys() ? { onSubmitEditing: submit, blurOnSubmit: false } : {};
  // A box that wraps is a text area, where Enter would start a line.
  return {
    enterKeyHint: 'done',
    onKeyPress(event) {
      const { key, isComposing, target } =
        event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || isComposing) return;
      event.preventDefault();
      if (hasKeys()) submit();
      else (target as HTMLElement).blur();
    },
  };
}
