import {
  decisionSchema,
  mayCancel,
  mayDecide,
  mayWithdraw,
  withdrawalSchema,
  type Actor,
  type Decision,
  type StaffRequest,
  type Withdrawal,
} from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useActOnRequestMutation,
  type RequestAction,
} from '../../api/requests.ts';
import {
  FormSheet,
  TextField,
  toast,
  useForm,
  type ButtonProps,
} from '../../components/index.ts';
import { useRequestWording } from './useRequestWording.ts';

export function actionsOn(
  request: StaffRequest,
  actor: Actor,
): RequestAction[] {
  if (mayDecide(request, actor)) return ['reject', 'approve'];
  if (mayCancel(request, actor)) return ['cancel'];
  return mayWithdraw(request, actor) ? ['withdraw'] : [];
}

export const variantOf = (action: RequestAction): ButtonProps['variant'] =>
  action === 'approve' ? 'primary' : 'danger';

interface Props {
  request: StaffRequest;
  action: RequestAction;
  onActed?: () => void;
  onClose: () => void;
}

export function ActionSheet({
  request,
  action,
  onActed,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { facts } = useRequestWording(request);
  const [act] = useActOnRequestMutation();
  const needsReason = action === 'withdraw';
  const form = useForm<Decision & Withdrawal, Decision | Withdrawal>({
    schema: needsReason ? withdrawalSchema : decisionSchema,
    draft: { comment: '', reason: '' },
    async onSubmit(data) {
      await act({ id: request.id, action, data }).unwrap();
      toast(t(`requests.actions.${action}.done`));
      onClose();
      onActed?.();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(`requests.actions.${action}.question`)}
      subtitle={[
        request.requester_name,
        ...facts.map(({ value }) => value),
      ].join(' · ')}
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
