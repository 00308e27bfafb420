import { useStoreValue } from '../../redux/hooks.ts';
import type { Holder } from '../../redux/lock.ts';

/** A device is shared for as long as anyone has a PIN on it. */
export function useIsShared(): boolean {
  return useStoreValue(({ lock }) => lock.holders.length > 0);
}

export function useHolder(userId: string): Holder | undefined {
  return useStoreValue(({ lock }) =>
    lock.holders.find(({ me }) => me.id === userId),
  );
}
