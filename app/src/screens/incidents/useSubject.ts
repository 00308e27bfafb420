import type { Resident } from '@santun/domain/residents';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../api/residents.ts';
import { queue, useQueuedWrites, useQueueWrite } from '../../offline/queue.ts';
import type { NewWrite } from '../../offline/WriteQueue.ts';
import { useMember } from '../../redux/hooks.ts';
import type { Addition } from './useIncidents.ts';

const PATHS = {
  follow_up: 'follow-ups',
  sign_off: 'sign-off',
  photo: 'photos',
};

type NewAddition = Pick<NewWrite<Addition>, 'id' | 'body' | 'attachment'> & {
  detail?: string;
};

/** Whom a report is about: its resident or, with none, the centre. */
export interface Subject {
  id: string;
  name: string;
  isCentre: boolean;
  resident?: Resident;
  /** Queues an addition to one of their reports, behind the report itself. */
  add: (kind: keyof typeof PATHS, addition: NewAddition) => Promise<void>;
}

export function useSubject(residentId: string | null | undefined): Subject {
  const { t } = useTranslation();
  const { centre } = useMember();
  const queueWrite = useQueueWrite();
  const resident =
    useResident(residentId ?? undefined).currentData ?? undefined;
  const id = residentId ?? centre.centre_id;
  const name = residentId
    ? (resident?.name ?? t('residents.resident'))
    : centre.centre_name;
  return {
    id,
    name,
    isCentre: !residentId,
    resident,
    add: (kind, { detail = '', ...write }) =>
      queueWrite({
        ...write,
        kind: `incidents.${kind}`,
        topic: 'incidents',
        subject: id,
        after: write.body.incident_id,
        url: `/incidents/${write.body.incident_id}/${PATHS[kind]}`,
        summary: { title: t(`incidents.writes.${kind}`, { name }), detail },
      }),
  };
}

/** Hands a rejected report's photos and follow-ups to its fixed copy, with their own authors and times. */
export function useMoveAdditions(
  rejectedId: string | undefined,
): (incidentId: string) => Promise<void> {
  const stranded = useQueuedWrites<Addition>().filter(
    ({ kind, body }) =>
      ['incidents.photo', 'incidents.follow_up'].includes(kind) &&
      body.incident_id === rejectedId,
  );
  return async incident_id => {
    for (const write of stranded)
      await queue.requeue({
        ...write,
        after: incident_id,
        url: write.url.replace(write.body.incident_id, incident_id),
        body: { ...write.body, incident_id },
      });
  };
}
