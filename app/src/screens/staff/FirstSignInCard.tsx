import { permissionOver, type StaffMember } from '@santun/domain/staff';
import type { Instant } from '@santun/domain/time';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfoQuery } from '../../api/installation.ts';
import { useRenewPasswordMutation } from '../../api/staff.ts';
import { Button, Card, Typography, useAction } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useCan } from '../../redux/hooks.ts';
import { HandoverSheet, makeTemporaryPassword } from './TemporaryPassword.tsx';

/** For someone who still has a temporary password, live or lapsed. */
export function FirstSignInCard({
  member,
  until,
}: {
  member: StaffMember;
  until: Instant;
}): ReactElement {
  const { t } = useTranslation();
  const when = useFormat().moment(until);
  const isLive = until > useNow();
  const sendsMail = useServerInfoQuery().currentData?.sends_mail;
  const mayRenew = useCan(permissionOver(member.role)) && !sendsMail;
  const [renewPassword] = useRenewPasswordMutation();
  const [given, setGiven] = useState<string>();
  const renew = useAction(async () => {
    const temporary_password = makeTemporaryPassword();
    await renewPassword({ id: member.user_id, temporary_password }).unwrap();
    setGiven(temporary_password);
  });
  return (
    <Card>
      <Typography>
        {t(`staff.temporary.${isLive ? 'live' : 'lapsed'}`, { when })}
      </Typography>
      {sendsMail && (
        <Typography ink="muted">{t('staff.temporary.useReset')}</Typography>
      )}
      {mayRenew && (
        <Button
          compact
          variant="secondary"
          glyph={KeyRound}
          label={t('staff.temporary.renew')}
          busy={renew.isBusy}
          onPress={() => renew.run()}
        />
      )}
      {given !== undefined && (
        <HandoverSheet
          {...member}
          password={given}
          onClose={() => setGiven(undefined)}
        />
      )}
    </Card>
  );
}
