import { permissionOver, type Invitation } from '@santun/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
} from '../../api/staff.ts';
import {
  Button,
  Column,
  Fact,
  Notice,
  Row,
  Sheet,
  toast,
  useAction,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';

export function InvitationSheet({
  invitation: { id, full_name, email, role, sent_at, expires_at },
  onClose,
}: {
  invitation: Invitation;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const mayChange = useCan(permissionOver(role));
  const [resend, resending] = useResendInvitationMutation();
  const [withdraw, withdrawing] = useWithdrawInvitationMutation();
  const { run, failure } = useAction(
    async (change: typeof resend, news: string) => {
      await change(id).unwrap();
      toast(news);
      onClose();
    },
    { showsOwnFailure: true },
  );
  return (
    <Sheet
      title={full_name}
      subtitle={t(`common.roles.${role}`)}
      onClose={onClose}
    >
      <Fact label={t('accounts.email')} value={email} />
      <Row align="flex-start">
        <Fact
          grow
          label={t('staff.invitation.sentAt')}
          value={format.moment(sent_at)}
        />
        <Fact
          grow
          label={t('staff.invitation.until')}
          value={format.moment(expires_at)}
        />
      </Row>
      {failure && <Notice tone="danger" text={describeFailure(failure)} />}
      {mayChange ? (
        <Column gap={space.sm}>
          <Button
            label={t('staff.invitation.resend')}
            busy={resending.isLoading}
            onPress={() => run(resend, t('staff.invitation.sent'))}
          />
          <Button
            variant="danger"
            label={t('staff.invitation.withdraw')}
            busy={withdrawing.isLoading}
            onPress={() => run(withdraw, t('staff.invitation.withdrawn'))}
          />
        </Column>
      ) : (
        <Notice tone="neutral" text={t('staff.seniorOnly')} />
      )}
    </Sheet>
  );
}
