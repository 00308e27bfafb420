import {
  basisOf,
  type KeptRecord,
  type RecordKind,
} from '@santun/domain/amendments';
import type { Resident } from '@santun/domain/residents';
import { kebabCase } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/index.ts';
import { useQueueWrite } from '../../offline/queue.ts';
import type { Local, QueuedAmendment } from './withQueued.ts';

/** One record, and how to put it into words. */
export interface Amending<Content, Stored extends KeptRecord<Content>> {
  kind: RecordKind<Content, Stored>;
  /** The centre stands in for a record that is about no resident. */
  resident: Pick<Resident, 'id' | 'name'>;
  record: Local<Stored>;
  describe: (content: Content) => string;
  /** The app's path to it, if it has a screen of its own. */
  link?: string;
}

interface Change<Content> {
  id: string;
  reason: string;
  /** With none, the record is struck through. */
  content?: Content;
  replaces?: string;
}

/** Queues a change to the record as it was when the form opened. */
export function useAmend<Content, Stored extends KeptRecord<Content>>({
  kind,
  resident,
  record,
  describe,
  link,
}: Amending<Content, Stored>): (change: Change<Content>) => Promise<void> {
  const { t } = useTranslation();
  const queueWrite = useQueueWrite();
  const [basis] = useState(basisOf(record));
  const { topic, tab = topic } = kind;
  const path = `${kebabCase(topic)}/${record.id}`;

  return async ({ id, reason, content, replaces }) => {
    const verb = content ? 'amend' : 'strike';
    const body: QueuedAmendment = {
      ...content,
      // A redone amendment is made under a `StandingVersion`, which stays current.
      ...(replaces ? basisOf(record) : basis),
      reason,
      record_id: record.id,
    };
    await queueWrite({
      id,
      replaces,
      kind: `${topic}.${verb}`,
      topic,
      subject: resident.id,
      after: record.id,
      url: `/${path}/${verb}`,
      body,
      summary: {
        title: t(`${topic}.writes.${verb}`, { name: resident.name }),
        detail: `${describe(content ?? record)}\n${t('amendments.because', { reason })}`,
      },
      fixLink: content
        ? `${link ?? `residents/${resident.id}/${path}`}/amend?fix=${id}`
        : (link ?? `residents/${resident.id}?tab=${tab}`),
    });
    toast(t('common.saved'));
  };
}
