import { useSyncExternalStore } from 'react';
import { Emitter } from '../api/Emitter.ts';

const lines = new Set<{ top: number }>();
const linesChanged = new Emitter<void>();

/** Has toasts hang this far down the window, until the returned function is called. */
export function hangToastsAt(top: number): () => void {
  const line = { top };
  lines.add(line);
  linesChanged.emit();
  return () => {
    lines.delete(line);
    linesChanged.emit();
  };
}

const highestLine = (): number =>
  lines.size > 0 ? Math.min(...[...lines].map(({ top }) => top)) : 0;

export function useToastLine(): number {
  return useSyncExternalStore(linesChanged.listen, highestLine);
}
