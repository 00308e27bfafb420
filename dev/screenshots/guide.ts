import type { Language } from '@santun/domain/text';

/** Ids for the screens that show one record. One that the home lacks is `''`. */
export type Records = Record<
  | 'centre'
  | 'colleague'
  | 'resident'
  | 'reading'
  | 'note'
  | 'careEntry'
  | 'goal'
  | 'order'
  | 'register'
  | 'incident'
  | 'photo'
  | 'enquiry'
  | 'product'
  | 'channel'
  | 'payslip'
  | 'ownClaim'
  | 'leaveRequest',
  string
>;

/** What `dev/app/tour` adds to the app, for moving about it from outside the browser. */
export interface Guide {
  /** Signs in, if given an address. Throws if a route has no stop. */
  begin(language: Language, records: Records, email?: string): Promise<void>;
  /** A plain stop is reached by its route alone, whatever has or has not loaded. */
  stops(): { name: string; hasRecords: boolean; isPlain: boolean }[];
  visit(name: string): Promise<void>;
  /** Resolves once nothing is loading or moving. */
  settle(): Promise<void>;
  forgetReads(): Promise<void>;
  /** From now on no request is answered. */
  stall(): void;
}

declare global {
  var guide: Guide;
}
