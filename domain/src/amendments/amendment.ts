import type { BedsideTimes } from '../core/index.ts';

export interface Amendment<Content> extends BedsideTimes {
  id: string;
  /** A strike marks the whole record as entered in error. */
  kind: 'correction' | 'strike';
  reason: string;
  author: string;
  author_name: string;
  /** What the record said until then. */
  before: Content;
}

/** A record that is never deleted. Its times are those of its first recording. */
export type Amendable<Content> = Content &
  BedsideTimes & {
    id: string;
    resident_id: string;
    version: number;
    struck: boolean;
    /** Oldest first. */
    amendments: Amendment<Content>[];
  };
