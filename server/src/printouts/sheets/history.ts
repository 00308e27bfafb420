import {
  timingNotes,
  type Amendable,
  type Amendment,
  type Timed,
} from '@santun/domain/amendments';
import { dotted } from '@santun/domain/text';
import type { Content } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { small, type Optional } from './tables.ts';

/** That a record reached the server late, or from a phone whose clock was wrong. */
export function timingOf(p: Printing, times: Timed): string {
  const { lateSync, wrongClock } = timingNotes(times, p);
  return dotted(lateSync, wrongClock);
}

export function signed(p: Printing, name: string | null, times: Timed): string {
  return dotted(name, p.moment(times.acted_at), timingOf(p, times));
}

export const because = (p: Printing, reason: Optional<string>): string =>
  reason ? p.say('amendments.because', { reason }) : '';

export function amendmentLines<Said>(
  p: Printing,
  amendment: Amendment<Said>,
  describe: (said: Said) => string,
): Optional<Content>[] {
  const { kind, author_name, reason, before } = amendment;
  const text = dotted(
    p.say(`amendments.kinds.${kind}`),
    signed(p, author_name, amendment),
    because(p, reason),
  );
  return [
    { text, size: 7.5, bold: true },
    kind === 'correction' &&
      small(p.labelled(p.say('amendments.before'), describe(before))),
  ];
}

/** What a record says, struck through if it was entered in error, and all that it said before. */
export function withHistory<Said>(
  p: Printing,
  record: Amendable<Said>,
  describe: (said: Said) => string,
): Optional<Content>[] {
  return [
    { text: describe(record), struck: record.struck },
    small(timingOf(p, record)),
    ...record.amendments.flatMap(one => amendmentLines(p, one, describe)),
  ];
}
