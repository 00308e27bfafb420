import {
  decisionSchema,
  withdrawalSchema,
  type Decision,
  type StaffRequest,
  type Withdrawal,
} from '@santun/domain/requests';
import { dotted, withWholeFacts } from '@santun/domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestAction } from '../../api/requests.ts';
import {
  FormSheet,
  TextField,
  useForm,
  type ButtonProps,
} from '../../components/index.ts';
import { useTheme } from '../../theme/index.ts';
import { useRequestWording } from './useRequestWording.ts';

export const variantOf = (action: RequestAction): ButtonProps['variant'] =>
  action === 'approve' ? 'primary' : 'danger';

interface Props {
  request: StaffRequest;
  action: RequestAction;
  onConfirm: (data: Decision | Withdrawal) => Promise<void>;
  onClose: () => void;
}

export function ActionSheet({
  request,
  action,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { facts } = useRequestWording(request);
  const { textScale } = useTheme();
  const asked = dotted(...facts.map(({ value }) => value));
  const needsReason = action === 'withdraw';
  const form = useForm<Decision & Withdrawal, Decision | Withdrawal>({
    schema: needsReason ? withdrawalSchema : decisionSchema,
    draft: { comment: '', reason: '' },
    onSubmit: onConfirm,
  });
  return (
    <FormSheet
      form={form}
      title={t(`requests.actions.${action}.question`)}
      subtitle={`${request.requester_name}\n${withWholeFacts(asked, textScale)}`}
      submitLabel={t(`requests.actions.${action}.label`)}
      submitVariant={variantOf(action)}
      onClose={onClose}
    >
      <TextField
        multiline
        form={form}
        name={needsReason ? 'reason' : 'comment'}
        label={t(needsReason ? 'leave.reason' : 'requests.comment')}
        required={needsReason}
        hint={t('requests.commentHint')}
      />
    </FormSheet>
  );
}
