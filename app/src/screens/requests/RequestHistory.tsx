import type { StaffRequest } from '@santun/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../components/index.ts';
import { RecordHistory } from '../amendments/RecordHistory.tsx';

export function RequestHistory({
  request,
}: {
  request: StaffRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { is_absence, requester_name, withdrawn_at } = request;
  const outcome = withdrawn_at ? 'approved' : request.status;
  const events = [
    {
      event: 'pending',
      at: is_absence ? null : request.created_at,
      name: requester_name,
      remark: null,
    },
    {
      event: is_absence ? 'recorded' : outcome,
      at: withdrawn_at && !request.approver ? null : request.decided_at,
      name: request.approver_name ?? requester_name,
      remark: request.comment,
    },
    {
      event: 'withdrawn',
      at: withdrawn_at,
      name: request.withdrawn_by_name,
      remark: request.withdrawal_reason ?? t('requests.requesterLeft'),
    },
  ] as const;
  const steps = events.flatMap(({ event, at, name, remark }) =>
    at
      ? {
          id: event,
          acted_at: at,
          title: t(`requests.steps.${event}`, { name }),
          remark,
        }
      : [],
  );
  return (
    <Section title={t('requests.history')}>
      <Card>
        <RecordHistory steps={steps} />
      </Card>
    </Section>
  );
}
