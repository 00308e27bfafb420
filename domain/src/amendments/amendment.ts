import type { Permission } from '../access/index.ts';
import type { BedsideTimes } from '../core/index.ts';
import type { Instant } from '../time/index.ts';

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
export type KeptRecord<Content> = Content &
  BedsideTimes & {
    id: string;
    resident_id: string | null;
    version: number;
    struck: boolean;
    /** Oldest first. */
    amendments: Amendment<Content>[];
  };

/** A kept record that is always about a resident. */
export type Amendable<Content> = KeptRecord<Content> & { resident_id: string };

/** What amending needs to know of one kind of record, on a phone and on the server. */
export interface RecordKind<Content, Stored extends KeptRecord<Content>> {
  /** Also the start of its routes' paths, and of its writes' names. */
  topic: 'dailyCare' | 'incidents' | 'notes' | 'vitals';
  /** What its author needs, if that is not `care.record`. */
  permission?: Permission;
  /** The resident's tab that lists it, if that is not named after the topic. */
  tab?: string;
  authorOf: (record: Stored) => { id: string; full_name: string };
  /** Its place in the resident's list. */
  timeOf: (record: Stored) => Instant;
  contentOf: (source: Content) => Content;
  /** The fields that a correction sets: its content, and whatever follows from it. */
  corrected: (record: Stored, content: Content) => Partial<Stored>;
}
