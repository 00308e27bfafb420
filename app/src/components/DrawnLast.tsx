import { useDeferredValue, type ReactNode } from 'react';

/** For the foot of a long screen, which need not hold up the first frame. */
export function DrawnLast({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
