import { NavigationContext } from '@react-navigation/native';
import { throttle } from 'es-toolkit';
import { use, useCallback } from 'react';
import type { Emitter } from '../api/Emitter.ts';

const COVERED_DELAY_MS = 400;

/**
 * The screen in sight hears of a change a moment later, together with whatever
 * else the same tap brought about. One out of sight hears later, or when it is shown.
 */
export function useScreenSubscription<Value>(
  changes: Emitter<Value>,
): (onChange: () => void) => () => void {
  const screen = use(NavigationContext);
  return useCallback(
    onChange => {
      const later = throttle(onChange, COVERED_DELAY_MS, {
        edges: ['trailing'],
      });
      const stops = [
        () => later.cancel(),
        changes.listen(() =>
          screen?.isFocused() ? setTimeout(onChange, 0) : later(),
        ),
        screen?.addListener('focus', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [changes, screen],
  );
}
