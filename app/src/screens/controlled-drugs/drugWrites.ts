import {
  entryPostings,
  markPostings,
  strikeOf,
  strikePostings,
  type DrugLine,
  type LinedRegister,
  type Postings,
  type Register,
  type Stated,
  type Strike,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import { useTranslation } from 'react-i18next';
import { useQueueWrite } from '../../offline/queue.ts';
import type { NewWrite, QueuedWrite } from '../../offline/WriteQueue.ts';
import { entryTitle } from './wording.ts';

export interface Remark extends Pick<Strike, 'note' | 'quantity'> {
  verb: 'witness' | 'dispute' | 'strike';
}

/** Besides what the server reads, a remark's body says which line it is about. */
export type DrugWrite = QueuedWrite<Stated | (Remark & { entry_id: string })>;

interface DrugWriter {
  enter: (id: string, register: Register, stated: Stated) => Promise<void>;
  remark: (
    id: string,
    register: Register,
    line: DrugLine,
    remark: Remark,
  ) => Promise<void>;
}

function about(
  { id, drug, resident_name }: Register,
  ...details: (string | undefined)[]
): Pick<NewWrite, 'topic' | 'subject' | 'summary'> {
  return {
    topic: 'controlledDrugs',
    subject: id,
    summary: { title: dotted(drug, resident_name), detail: dotted(...details) },
  };
}

export function useDrugWriter(): DrugWriter {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  return {
    enter: (id, register, stated) =>
      queueWrite({
        ...about(register, entryTitle(register, stated), stated.note),
        id,
        kind: 'drugEntry.record',
        url: `/drug-registers/${register.id}/entries`,
        body: stated,
      }),
    remark: (id, register, line, remark) =>
      queueWrite({
        ...about(
          register,
          t(`controlledDrugs.marks.${remark.verb}`),
          entryTitle(register, line),
          remark.note,
        ),
        id,
        kind: `drugEntry.${remark.verb}`,
        after: (strikeOf(line) ?? line).id,
        url: `/drug-entries/${line.id}/${remark.verb}`,
        body: { ...remark, entry_id: line.id },
      }),
  };
}

/** What the server is expected to make of a write. Nothing, for a line that is not held. */
export function postingsOf(
  register: LinedRegister,
  { id, body, author, acted_at, sent_at, clock_offset_ms }: DrugWrite,
): Postings | undefined {
  const signature = {
    id,
    by: author.id,
    by_name: author.full_name,
    acted_at,
    synced_at: sent_at ?? acted_at,
    clock_offset_ms,
  };
  if (!('verb' in body)) return entryPostings(register, body, signature);
  if (body.verb !== 'strike')
    return markPostings(body.entry_id, body.verb, body, signature);
  const struck = register.lines.find(line => line.id === body.entry_id);
  return struck && strikePostings(struck, body, signature);
}
