import { TEMPORARY_PASSWORD_HOURS } from '@santun/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as randomId } from 'uuid';
import {
  Button,
  Card,
  Fact,
  Notice,
  Sheet,
  Typography,
} from '../../components/index.ts';
import { useStoreValue } from '../../redux/hooks.ts';

/** Made for the admin, or every newcomer would get the same one. A UUID ends in 48 random bits. */
export function makeTemporaryPassword(): string {
  return randomId()
    .slice(-12)
    .replace(/.{4}(?!$)/g, '$&-');
}

export interface Handover {
  full_name: string;
  email?: string;
  password: string;
}

/** Everything that a newcomer needs for signing in, shown once. */
export function HandoverSheet({
  full_name,
  email,
  password,
  onClose,
}: Handover & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useStoreValue(({ device }) => device.serverUrl);
  return (
    <Sheet
      title={t('staff.temporary.handOver')}
      subtitle={full_name}
      onClose={onClose}
    >
      <Fact label={t('accounts.server.address')} value={serverUrl} />
      <Fact label={t('accounts.email')} value={email} />
      <Card>
        <Typography variant="small" ink="muted" centred>
          {t('staff.temporary.password')}
        </Typography>
        <Typography variant="figure" centred selectable>
          {password}
        </Typography>
      </Card>
      <Notice
        text={t('staff.temporary.handOverHint', {
          hours: TEMPORARY_PASSWORD_HOURS,
        })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
