import type { Actor } from '@santun/domain/access';
import {
  mayCancel,
  mayDecide,
  mayWithdraw,
  type Decision,
  type StaffRequest,
  type Withdrawal,
} from '@santun/domain/requests';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useActOnRequestMutation,
  type RequestAction,
} from '../../api/requests.ts';
import { Button, Row, toast, useAction } from '../../components/index.ts';
import { ActionSheet, variantOf } from './ActionSheet.tsx';

export function actionsOn(
  request: StaffRequest,
  actor: Actor,
): RequestAction[] {
  if (mayDecide(request, actor)) return ['reject', 'approve'];
  if (mayCancel(request, actor)) return ['cancel'];
  return mayWithdraw(request, actor) ? ['withdraw'] : [];
}

/** An approval takes one tap. Whatever goes against the requester asks first. */
export function RequestActions({
  request,
  actions,
  onActed,
}: {
  request: StaffRequest;
  actions: RequestAction[];
  onActed?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [send] = useActOnRequestMutation();
  const [asking, setAsking] = useState<RequestAction>();

  async function act(
    action: RequestAction,
    data: Decision | Withdrawal,
  ): Promise<void> {
    await send({ id: request.id, action, data }).unwrap();
    toast(t(`requests.actions.${action}.done`));
    setAsking(undefined);
    onActed?.();
  }
  const approving = useAction(() => act('approve', { comment: '' }));

  return (
    <>
      {actions.includes('approve') && (
        <Button
          compact
          variant="plain"
          glyph={MessageSquarePlus}
          label={t('requests.approveWithComment')}
          disabled={approving.isBusy}
          onPress={() => setAsking('approve')}
        />
      )}
      <Row>
        {actions.map(action => (
          <Button
            grow
            key={action}
            variant={variantOf(action)}
            label={t(`requests.actions.${action}.label`)}
            disabled={approving.isBusy}
            busy={approving.isBusy && action === 'approve'}
            onPress={() =>
              action === 'approve' ? approving.run() : setAsking(action)
            }
          />
        ))}
      </Row>
      {asking && (
        <ActionSheet
          request={request}
          action={asking}
          onConfirm={data => act(asking, data)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
