import {
  backdatedTo,
  careEntrySchema,
  type CareFields,
  type CareKind,
  type Sitting,
} from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useQueueWrite } from '../../offline/queue.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { careInFull } from './wording.ts';

export interface NewCare extends Partial<CareFields> {
  kind: CareKind;
  /** Gives the meal and its time. */
  sitting?: Sitting;
}

/** Queues an entry. `replaces` is the rejected write that it puts right. */
export function useRecordCare(
  resident: Resident,
): (id: string, care: NewCare, replaces?: string) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const queueWrite = useQueueWrite();
  return (id, { sitting, ...fields }, replaces) => {
    const body = careEntrySchema.cast({
      ...fields,
      ...(sitting && {
        meal: sitting.meal,
        occurred_at: backdatedTo(sitting, { now: clock.now(), timezone }),
      }),
    });
    return queueWrite({
      id,
      replaces,
      kind: 'dailyCare.record',
      topic: 'dailyCare',
      subject: resident.id,
      url: `/residents/${resident.id}/daily-care`,
      body,
      summary: {
        title: t('dailyCare.writes.record', { name: resident.name }),
        detail: careInFull(body, format),
      },
      fixLink: `residents/${resident.id}/daily-care/new?fix=${id}`,
    });
  };
}
