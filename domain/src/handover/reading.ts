import { unionBy } from 'es-toolkit';
import type { Instant } from '../time/index.ts';
import type { Handover, LatestHandovers, Signature } from './handover.ts';
import { markOf, type HandoverItem } from './items.ts';

export function remarksOf({
  signatures,
}: Pick<Handover, 'signatures'>): Signature[] {
  return signatures.filter(({ kind }) => kind === 'remarks');
}

/** Everything that there is to read. */
export function marksOf(handover: Handover): string[] {
  return [
    ...remarksOf(handover).flatMap(({ id, body }) => (body ? [id] : [])),
    ...handover.items.map(markOf),
  ];
}

export interface Progress {
  /** When the person last gave or acknowledged it. */
  signed_at?: Instant;
  /** The marks that have appeared since. */
  unseen: string[];
}

/**
 * Goes by what was on the person's screen and not by any time, so it holds for a
 * record that synced late, and for a copy that was old when it was read offline.
 */
export function progressOf(handover: Handover, userId: string): Progress {
  const own = handover.signatures.filter(({ author }) => author === userId);
  const seen = new Set(own.flatMap(({ id, seen }) => [id, ...seen]));
  return {
    signed_at: own.at(-1)?.acted_at,
    unseen:
      own.length > 0 ? marksOf(handover).filter(mark => !seen.has(mark)) : [],
  };
}

/** Where nobody is rostered, a handover that was given is for every carer. */
export function isMeantFor(
  handover: Handover,
  userId: string,
  { stand_ins }: Pick<LatestHandovers, 'stand_ins'>,
): boolean {
  const { incoming, end, built_at } = handover;
  return (
    incoming.some(({ id }) => id === userId) ||
    (end <= built_at && stand_ins.includes(userId)) ||
    (incoming.length === 0 && remarksOf(handover).length > 0)
  );
}

/** One that no nurse gave still has to be read once its shift is over, unless it is empty. */
export function awaitsReading(
  handover: Handover,
  userId: string,
  now: Instant,
): boolean {
  const { signed_at, unseen } = progressOf(handover, userId);
  if (signed_at) return unseen.length > 0;
  return (
    remarksOf(handover).length > 0 ||
    (handover.end <= now && handover.items.length > 0)
  );
}

export type Reader = Handover['incoming'][number] & Progress;

/** The incoming roster, and anyone else who has acknowledged it. */
export function readersOf(handover: Handover): Reader[] {
  const others = handover.signatures
    .filter(({ kind }) => kind === 'acknowledgement')
    .map(({ author, author_name }) => ({ id: author, full_name: author_name }));
  return unionBy(handover.incoming, others, ({ id }) => id).map(person => ({
    ...person,
    ...progressOf(handover, person.id),
  }));
}

export type Novelty = 'unseen' | 'afterGiving' | 'earlier';

/** Why each item, by its id, may be news to someone who thinks that they know this shift. */
export function noveltyOf(
  handover: Handover,
  userId: string,
): Record<string, Novelty | undefined> {
  const unseen = new Set(progressOf(handover, userId).unseen);
  const remarks = remarksOf(handover);
  const given = new Set(remarks.flatMap(({ seen }) => seen));
  function judge(item: HandoverItem): Novelty | undefined {
    if (unseen.has(markOf(item))) return 'unseen';
    if (remarks.length > 0 && !given.has(markOf(item))) return 'afterGiving';
    return item.at < handover.start && item.type !== 'presence'
      ? 'earlier'
      : undefined;
  }
  return Object.fromEntries(handover.items.map(item => [item.id, judge(item)]));
}
