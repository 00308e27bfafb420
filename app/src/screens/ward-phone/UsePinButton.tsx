import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.ts';
import { locked } from '../../redux/lock.ts';
import { store } from '../../redux/store.ts';
import { useIsShared } from './useHolders.ts';

/** The way back from the sign-in screen to the list of names. */
export function UsePinButton(): ReactElement | null {
  const { t } = useTranslation();
  return useIsShared() ? (
    <Button
      compact
      variant="plain"
      glyph={LockKeyhole}
      label={t('wardPhone.usePin')}
      onPress={() => store.dispatch(locked())}
    />
  ) : null;
}
