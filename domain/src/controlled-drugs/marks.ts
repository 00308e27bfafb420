import { takeRightWhile } from 'es-toolkit';
import { can, type Actor } from '../access/index.ts';
import { mayAmend } from '../amendments/index.ts';
import type { Instant } from '../time/index.ts';
import type { DrugLine, DrugMark } from './register.ts';

type Marked = Pick<DrugLine, 'marks'>;

const isVerdict = ({ kind }: DrugMark): boolean =>
  kind === 'witness' || kind === 'dispute';

export function strikeOf({ marks }: Marked): DrugMark | undefined {
  return marks.find(({ kind }) => kind === 'strike' || kind === 'correction');
}

/** What a second person said of the line as it now stands: of its strike, if it has one. */
export function verdictOn(line: Marked): DrugMark | undefined {
  const strike = strikeOf(line);
  return takeRightWhile(line.marks, mark => mark !== strike).find(
    mark => isVerdict(mark) && mark.acted_at >= (strike?.acted_at ?? ''),
  );
}

/** What two people signed, one alone cannot take back. A correction is witnessed on its own line. */
export function awaitsWitness(line: Marked): boolean {
  const strike = strikeOf(line);
  const needsOne =
    !strike ||
    (strike.kind === 'strike' &&
      line.marks.some(({ kind }) => kind === 'witness'));
  return needsOne && !verdictOn(line);
}

/** Nobody witnesses their own word. `actedAt` is for a witness that may predate the line's strike. */
export function mayWitness(
  line: DrugLine,
  { userId, role }: Actor,
  actedAt?: Instant,
): boolean {
  const strike = strikeOf(line);
  const isOfEntry = !strike || (actedAt && actedAt < strike.acted_at);
  return (
    can(role, 'drugs.witness') && (isOfEntry ? line : strike).by !== userId
  );
}

/** A dose is put right on the MAR, so that the two cannot disagree. */
export function mayStrike(
  line: DrugLine,
  actor: Actor,
  actedAt: Instant,
): boolean {
  return (
    line.kind !== 'dose' &&
    mayAmend({ author: line.by, acted_at: line.acted_at }, actor, actedAt)
  );
}

/** The discrepancies and disputes that nobody has explained. */
export function openQueries({ marks }: Marked): DrugMark[] {
  return takeRightWhile(marks, ({ kind }) => kind !== 'explanation').filter(
    ({ kind }) => kind === 'discrepancy' || kind === 'dispute',
  );
}

export const isQueried = (line: Marked): boolean =>
  openQueries(line).length > 0;

/** Whoever made or struck an entry can say what happened, but cannot close its discrepancy. */
export function isConcerned(line: DrugLine, personId: string): boolean {
  return line.by === personId || strikeOf(line)?.by === personId;
}

export type Need = 'explanation' | 'witness';

export function needOf(line: Marked): Need | null {
  if (isQueried(line)) return 'explanation';
  return awaitsWitness(line) ? 'witness' : null;
}

/** The last word on whether the line's figures agree. */
export function lastFinding({ marks }: Marked): DrugMark | undefined {
  return marks.filter(({ difference }) => difference != null).at(-1);
}
