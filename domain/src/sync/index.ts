import { mixed, type InferType } from 'yup';
import { instant, integer, record, text, uuid } from '../core/index.ts';
import { message } from '../text/index.ts';
import type { Instant } from '../time/index.ts';

/** What a phone holds for a whole centre. Sent back as `since` and `mark`, the first two fields ask for changes only. */
export interface Held {
  as_of: Instant;
  mark: number;
  /** Set on a reply that lists only what has changed. */
  is_partial: boolean;
}

export const catchUpQuerySchema = record({
  since: instant(),
  mark: integer(0, Number.MAX_SAFE_INTEGER),
});
export type CatchUpQuery = InferType<typeof catchUpQuerySchema>;

export const newHeldWriteSchema = record({
  id: uuid().required(),
  centre_id: uuid().required(),
  acted_at: instant().required(),
  summary: record({ title: text(1000).required(), detail: text(20_000) }),
  url: text(300)
    .required()
    .matches(/^(\/[\w-]+)+$/, { message: message('core.wrongType') }),
  // Checked by the route that it was meant for, if a nurse accepts it.
  body: mixed<object>().required(),
});
export type NewHeldWrite = InferType<typeof newHeldWriteSchema>;

export const declineSchema = record({ reason: text(500).required() });
export type Decline = InferType<typeof declineSchema>;

/** A queued write that arrived after its author had been deactivated, or given another role. */
export interface HeldWrite {
  id: string;
  author_name: string;
  acted_at: Instant;
  title: string;
  detail: string;
  /** `refused`: a nurse accepted it, but the record's own rules did not. */
  state: 'waiting' | 'accepted' | 'refused' | 'declined';
  reason: string;
}
