import LogOut from 'lucide-react-native/icons/log-out';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Notice,
  Sheet,
  Typography,
  useAction,
  type ButtonProps,
} from '../../components/index.ts';
import { signOut } from '../../redux/account.ts';
import { useIsOnline } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { useHolder } from '../ward-phone/useHolders.ts';
import { useUnsentCount } from './useUnsentCount.ts';

export function SignOutButton({
  userId,
  ...look
}: { userId: string } & Pick<
  ButtonProps,
  'variant' | 'compact'
>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUnsentCount(userId);
  const hasPin = useHolder(userId) !== undefined;
  const { run, isBusy } = useAction(signOut);
  const [isAsking, setIsAsking] = useState(false);
  const stay = (): void => setIsAsking(false);
  return (
    <>
      <Button
        {...look}
        glyph={LogOut}
        label={t('accounts.signOut.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet title={t('accounts.signOut.question')} onClose={stay}>
          <Typography ink="muted">{t('accounts.signOut.hint')}</Typography>
          {hasPin && <Notice text={t('wardPhone.signOutRemovesPin')} />}
          {count > 0 && (
            <Notice
              title={t('accounts.unsent', { count })}
              text={t('accounts.signOut.unsentHint')}
            />
          )}
          {!isOnline && (
            <Notice
              tone="warning"
              glyph={WifiOff}
              text={t('accounts.signOut.offline')}
            />
          )}
          <Column gap={space.sm}>
            <Button
              variant="danger"
              label={t('accounts.signOut.action')}
              busy={isBusy}
              onPress={() => run(userId)}
            />
            <Button
              variant="secondary"
              label={t('accounts.signOut.stay')}
              onPress={stay}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}
