import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CoverContext, Veil } from '../../components/Veil.tsx';
import { useStoreValue } from '../../redux/hooks.ts';
import { isLocked } from '../../redux/lock.ts';
import { watch } from '../../redux/store.ts';
import { LockScreen } from './LockScreen.tsx';

const COVER = <LockScreen />;

export function Lockable({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStoreValue(
    state => state.status.start === 'done' && isLocked(state),
  );
  // Watched in the store, to come before the PIN field takes the focus.
  useEffect(() => watch(isLocked, isSo => isSo && Keyboard.dismiss()), []);
  return (
    <CoverContext value={isCovered ? COVER : null}>
      <Veil>{children}</Veil>
    </CoverContext>
  );
}
