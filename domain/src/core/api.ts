import type { InferType } from 'yup';
import { record, uuid } from './fields.ts';

export const CENTRE_HEADER = 'x-centre-id';

/** On every reply, so that a phone can correct its own clock. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const pageQuerySchema = record({ cursor: uuid() });
export type PageQuery = InferType<typeof pageQuerySchema>;

export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  /** The server's record, when it wins a conflict. */
  current?: unknown;
  /** Facts that belong to one `code`. */
  detail?: Record<string, unknown>;
}

/** What an app needs to know of an installation before anyone signs in. */
export interface ServerInfo {
  product: 'santun';
  needs_setup: boolean;
  sends_mail: boolean;
  sentry_dsn: string | null;
}
