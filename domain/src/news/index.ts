import type { Change, Topic } from '../core/index.ts';
import type { HeldCare } from '../daily-care/index.ts';
import type { HeldChart, LatestGlucose } from '../medication/index.ts';
import type { Held } from '../sync/index.ts';
import type { Instant } from '../time/index.ts';
import { newestAbnormalFirst, type AbnormalVitals } from '../vitals/index.ts';

/** What a round changes many times a second. */
export const NEWS_TOPICS: readonly Topic[] = [
  'dailyCare',
  'mar',
  'notes',
  'vitals',
];

/** A socket that follows the centre hears of such a change in the news, and not as `changed`. */
export function isNews({ topic, id }: Omit<Change, 'centre_id'>): boolean {
  return id !== undefined && NEWS_TOPICS.includes(topic);
}

export type Mark = Pick<Held, 'as_of' | 'mark'>;

/** The reply that a phone would get if it asked with the mark `after`. */
export interface Sequel<Data extends Held> {
  after: Mark;
  reply: Data;
}

/** The data of a `news` frame: read once, for all of a centre's phones. */
export interface News {
  centre_id: string;
  as_of: Instant;
  /** Those whose records changed. */
  residents: Partial<Record<Topic, string[]>>;
  chart?: Sequel<HeldChart>;
  daily_care?: Sequel<HeldCare>;
  /** The whole list. */
  glucose?: LatestGlucose[];
  /** Only of the residents named under `vitals`. */
  abnormal_vitals?: AbnormalVitals[];
}

/** False when something may have changed between what is held and the sequel. */
export function leadsInto(held: Mark, { after }: Sequel<Held>): boolean {
  return held.mark >= after.mark && held.as_of >= after.as_of;
}

/** Nothing when the phone has to ask. A sequel that a later reply has overtaken would undo that reply. */
export function heldAfter<Data extends Held>(
  held: Data,
  sequel: Sequel<Data> | undefined,
  merge: (held: Data, reply: Data) => Data,
): Data | undefined {
  if (!sequel || !leadsInto(held, sequel)) return undefined;
  const { after, reply } = sequel;
  // A long write holds the mark still. Only the news's own order then tells which is newer.
  if (held.mark === reply.mark && held.as_of !== after.as_of) return undefined;
  return held.mark > reply.mark ? held : merge(held, reply);
}

export function abnormalVitalsAfter(
  held: AbnormalVitals[],
  { residents, abnormal_vitals = [] }: News,
): AbnormalVitals[] {
  return newestAbnormalFirst([
    ...held.filter(({ resident }) => !residents.vitals?.includes(resident.id)),
    ...abnormal_vitals,
  ]);
}
