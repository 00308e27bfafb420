import {
  adjustmentFor,
  personalEntitlementSchema,
  SERVICE_TYPES,
  type LeaveAccount,
} from '@santun/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustLeaveMutation } from '../../api/leave.ts';
import {
  FormSheet,
  Row,
  TextField,
  toast,
  Typography,
  useEditForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { leaveTypeName } from './wording.ts';

export function AdjustmentSheet({
  account,
  onClose,
}: {
  account: LeaveAccount;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [adjust] = useAdjustLeaveMutation();
  const form = useEditForm({
    schema: personalEntitlementSchema,
    record: account,
    draftOf: ({ balances, adjustment_reason }: LeaveAccount = account): Record<
      string,
      string
    > => ({
      ...Object.fromEntries(
        balances.map(({ type, entitled }) => [type, String(entitled)]),
      ),
      reason: adjustment_reason,
    }),
    async onSubmit(wanted, _id, base: LeaveAccount = account) {
      await adjust({
        userId: base.user_id,
        ...adjustmentFor(base, wanted),
      }).unwrap();
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('leave.daysFor', { year: account.year })}
      subtitle={account.full_name}
      onClose={onClose}
    >
      <Typography ink="muted">
        {t('leave.adjustHint', { joined: format.day(account.joined_on) })}
      </Typography>
      <Row align="flex-start">
        {SERVICE_TYPES.map(type => (
          <TextField
            grow
            required
            key={type}
            form={form}
            name={type}
            label={leaveTypeName(type)}
            inputMode="numeric"
          />
        ))}
      </Row>
      <TextField required form={form} name="reason" label={t('leave.reason')} />
    </FormSheet>
  );
}
