import {
  isMadeOn,
  type Amendable,
  type AmendmentInput,
  type KeptRecord,
  type RecordKind,
} from '@santun/domain/amendments';
import type { BedsideTimes, Page } from '@santun/domain/core';
import { orderBy } from 'es-toolkit';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';

/** A record as this phone knows it. */
export type Local<Stored> = Stored & {
  /** The write that keeps it from being what the server holds. */
  write?: QueuedWrite;
  /** An amendment that the server would not take. */
  refused?: QueuedWrite;
};

export type QueuedAmendment = AmendmentInput & { record_id: string };

export function timesOf(write: QueuedWrite): BedsideTimes {
  const { acted_at, sent_at = acted_at, clock_offset_ms } = write;
  return { acted_at, synced_at: sent_at, clock_offset_ms };
}

export function authorOf({
  author,
}: QueuedWrite): Record<'author' | 'author_name', string> {
  return { author: author.id, author_name: author.full_name };
}

/** What every new record has, before its own content. */
export function newRecord(
  write: QueuedWrite,
): Amendable<unknown> & { amendments: [] } {
  return {
    ...timesOf(write),
    id: write.id,
    resident_id: write.subject,
    version: 1,
    struck: false,
    amendments: [],
  };
}

function amended<Content, Stored extends KeptRecord<Content>>(
  kind: RecordKind<Content, Stored>,
  record: Local<Stored>,
  write: QueuedWrite,
): Local<Stored> {
  const body = write.body as QueuedAmendment & Content;
  if (write.state === 'rejected') return { ...record, refused: write };
  if (!isMadeOn(record, body)) return record;
  const isStrike = write.kind === `${kind.topic}.strike`;
  return {
    ...record,
    ...(isStrike
      ? { struck: true }
      : kind.corrected(record, kind.contentOf(body))),
    write,
    version: record.version + 1,
    amendments: [
      ...record.amendments,
      {
        ...timesOf(write),
        id: write.id,
        kind: isStrike ? 'strike' : 'correction',
        reason: body.reason,
        ...authorOf(write),
        before: kind.contentOf(record),
      },
    ],
  };
}

interface Sources<Stored> {
  /** The pages of one resident's list that have loaded. */
  pages: Page<Stored>[];
  /** Records from further down that list. */
  older?: Stored[];
  /** That resident's writes, oldest first. */
  writes: QueuedWrite[];
  recordOf: (write: QueuedWrite) => Stored;
}

/** The server's records with this phone's new ones and amendments laid over them, newest first. */
export function withQueued<Content, Stored extends KeptRecord<Content>>(
  kind: RecordKind<Content, Stored>,
  { pages, older = [], writes, recordOf }: Sources<Stored>,
): Local<Stored>[] {
  const listed = pages.flatMap(({ items }) => items);
  const lastListed = pages.at(-1)?.next ? listed.at(-1) : undefined;
  const loadedSince = lastListed ? kind.timeOf(lastListed) : '';
  const records = new Map<string, Local<Stored>>(
    [...listed, ...older].reverse().map(record => [record.id, record]),
  );

  for (const write of writes.filter(({ topic }) => topic === kind.topic)) {
    if (write.kind !== `${kind.topic}.record`) {
      const record = records.get((write.body as QueuedAmendment).record_id);
      if (record) records.set(record.id, amended(kind, record, write));
    } else if (!records.has(write.id)) {
      const record = { ...recordOf(write), ...write.reply, write };
      // One that lies on a later page may have been amended there since it was sent.
      if (write.state !== 'sent' || kind.timeOf(record) >= loadedSince)
        records.set(write.id, record);
    }
  }
  return orderBy([...records.values()].reverse(), [kind.timeOf], ['desc']);
}
