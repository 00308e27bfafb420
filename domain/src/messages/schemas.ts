import type { InferType } from 'yup';
import {
  instant,
  integer,
  isUuid,
  record,
  text,
  uuid,
  version,
} from '../core/index.ts';
import { message } from '../text/index.ts';

/** At three bytes a character, this still fits PostgreSQL's 8,000-byte notification. */
const LONGEST_MESSAGE = 2000;

const seq = integer(0, 999_999_999);
const channelName = text(60).required();

export const newChannelSchema = record({ id: uuid(), name: channelName });
export type NewChannel = InferType<typeof newChannelSchema>;

export const channelEditSchema = record({
  name: channelName,
  version: version(),
});
export type ChannelEdit = InferType<typeof channelEditSchema>;

export const readMarkSchema = record({ seq: seq.required() });
export type ReadMark = InferType<typeof readMarkSchema>;

export const joinSchema = record({ channelId: uuid().required() });

export const newMessageSchema = joinSchema.shape({
  id: uuid(),
  body: text(LONGEST_MESSAGE).required(),
});
export type NewMessage = InferType<typeof newMessageSchema>;

export const isSeq = (value: string): boolean => /^\d{1,9}$/.test(value);

export const threadQuerySchema = record({
  /** A message's `seq` or id, or an instant. */
  after: text(40).test(
    'place',
    message('messages.notPlace'),
    value =>
      !value || isSeq(value) || isUuid(value) || instant().isValidSync(value),
  ),
  /** A `seq`. The list goes on from it with `after`, and back from it without. */
  cursor: seq,
});
export type ThreadQuery = InferType<typeof threadQuerySchema>;
