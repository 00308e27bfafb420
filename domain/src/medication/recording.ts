import { difference } from 'es-toolkit';
import type { Actor } from '../access/index.ts';
import { believedTime, mayAmend } from '../amendments/index.ts';
import type { BedsideTimes, FieldProblems } from '../core/index.ts';
import { message } from '../text/index.ts';
import { addHours, minutesBetween, type Instant } from '../time/index.ts';
import { concernsAbout, type DoseAtHand } from './concerns.ts';
import { leftCupboard, type DoseReport } from './dose-schemas.ts';
import type { Concern, DoseRecord, MarEntry } from './dose.ts';
import { ON_TIME_MINUTES } from './entries.ts';
import { versionOf } from './order.ts';
import { recordsInTurn, rivalReports, standingRecord } from './records.ts';
import { timeGiven } from './spacing.ts';

/** A person's window runs from their first record of the dose, and only while theirs stands. */
export function mayAmendDose(
  records: readonly DoseRecord[],
  actor: Actor,
  actedAt: Instant,
  syncedAt: Instant = actedAt,
): boolean {
  const standing = standingRecord(records);
  const first = recordsInTurn(records).find(({ by }) => by === standing?.by);
  if (!standing || !first) return false;
  return mayAmend(
    { author: first.by, acted_at: first.acted_at },
    actor,
    believedTime({ acted_at: actedAt, synced_at: syncedAt }, standing),
  );
}

/** A report that lost is struck through by the same people, and in the same time, as one that stood. */
export function mayStrikeRival(
  rival: DoseRecord,
  actor: Actor,
  actedAt: Instant,
  syncedAt?: Instant,
): boolean {
  return mayAmendDose([{ ...rival, lost: false }], actor, actedAt, syncedAt);
}

/** What a report would take back: a rival that it amends, or the standing record as entered in error. */
export function recordStruck(
  records: readonly DoseRecord[],
  report: Pick<DoseReport, 'amends' | 'version'> & Pick<DoseRecord, 'status'>,
): DoseRecord | undefined {
  if (isOvertaken(records, report))
    return rivalReports(records).find(({ id }) => id === report.amends);
  return report.status === 'entered_in_error'
    ? standingRecord(records)
    : undefined;
}

/** True when the report was made without knowing of a record that stands in its way. */
export function isOvertaken(
  records: readonly DoseRecord[],
  { amends, version }: Pick<DoseReport, 'amends' | 'version'>,
): boolean {
  const inTurn = recordsInTurn(records);
  if (inTurn.length === 0) return false;
  if (amends) return amends !== inTurn.at(-1)?.id;
  return version
    ? version !== inTurn.length
    : standingRecord(records) !== undefined;
}

/** Whole minutes late, or negative when early. Zero within the hour allowed either way. */
export function minutesOffTime(
  { as_needed, scheduled_at }: MarEntry,
  givenAt: Instant,
): number {
  if (as_needed) return 0;
  const minutes = Math.floor(minutesBetween(scheduled_at, givenAt));
  return Math.abs(minutes) > ON_TIME_MINUTES ? minutes : 0;
}

export type TimedReport = DoseReport &
  BedsideTimes & { id: string; given_at: Instant };

interface Verdict {
  /** A report that loses is kept beside the record that stands. A forbidden one is not. */
  outcome: 'stands' | 'loses' | 'forbidden';
  concerns: Concern[];
  strikes?: string;
}

/** `asNew` is the verdict on the same report if it amended nothing. */
function judgeRivalAmendment(
  rival: DoseRecord,
  { status, acted_at, synced_at }: TimedReport,
  actor: Actor,
  asNew: Verdict,
): Verdict {
  if (!mayStrikeRival(rival, actor, acted_at, synced_at))
    return status === 'given' && rival.by !== actor.userId
      ? asNew
      : { outcome: 'forbidden', concerns: [] };
  const concerns = status === 'entered_in_error' ? [] : asNew.concerns;
  const isLate = !mayStrikeRival(rival, actor, synced_at);
  return {
    outcome: 'loses',
    concerns: isLate ? [...concerns, 'late_amendment'] : concerns,
    strikes: rival.id,
  };
}

export function judgeReport(
  dose: DoseAtHand,
  report: TimedReport,
  actor: Actor,
): Verdict {
  const { records } = dose.entry;
  const standing = standingRecord(records);
  const [isGiven, wasGiven] = [
    report.status === 'given',
    standing?.status === 'given',
  ];
  const ofGiving = isGiven ? concernsAbout(dose, report.given_at) : [];
  const clash: Concern[] =
    isGiven && wasGiven
      ? ['double_dose']
      : isGiven || wasGiven
        ? ['disputed']
        : [];
  const loses: Verdict = {
    outcome: 'loses',
    concerns: [...clash, ...ofGiving],
  };

  const struck = recordStruck(records, report);
  if (isOvertaken(records, report))
    return struck ? judgeRivalAmendment(struck, report, actor, loses) : loses;
  if (!standing) return { outcome: 'stands', concerns: ofGiving };
  if (!mayAmendDose(records, actor, report.acted_at, report.synced_at)) {
    const isNewGiving = isGiven && !(wasGiven && standing.by === actor.userId);
    return isNewGiving ? loses : { outcome: 'forbidden', concerns: [] };
  }
  // Only the phone vouches for when this was made, so it does not pass unseen.
  const lateness: Concern[] = mayAmendDose(records, actor, report.synced_at)
    ? []
    : ['late_amendment'];
  // A corrected time can break a limit that the former one kept.
  const known = wasGiven ? concernsAbout(dose, timeGiven(standing)) : [];
  return {
    outcome: 'stands',
    concerns: [...difference(ofGiving, known), ...lateness],
    strikes: struck?.id,
  };
}

type Account = Pick<
  DoseReport,
  'status' | 'reason' | 'override_reason' | 'units' | 'site' | 'quantity'
> & {
  given_at: Instant;
  /** A controlled dose that was not given had been taken out all the same. */
  was_drawn?: boolean;
};

export function takesStock(
  { stock_unit }: MarEntry,
  { status, was_drawn }: Pick<Account, 'status' | 'was_drawn'>,
): boolean {
  return Boolean(stock_unit) && leftCupboard(status, was_drawn);
}

/** What any report lacks before it may stand. */
export function reportProblems(
  { entry, order }: DoseAtHand,
  { status, reason, given_at }: Account,
): FieldProblems {
  const problems: FieldProblems = {};
  if (status === 'entered_in_error' && !entry.by)
    problems.status = message('medication.nothingToStrike');
  if (entry.by && !reason)
    problems.reason = message('medication.amendmentReasonNeeded');
  if (status !== 'given') return problems;
  if (given_at < addHours(order.created_at, -24))
    problems.given_at = message('medication.givenBeforeOrder');
  const offTime = minutesOffTime(entry, given_at);
  if (offTime && !reason)
    problems.reason ??= message(
      offTime > 0
        ? 'medication.lateReasonNeeded'
        : 'medication.earlyReasonNeeded',
    );
  return problems;
}

/** The bedside asks for more than the server, which would rather keep a thin report than drop it. */
export function bedsideProblems(
  dose: DoseAtHand,
  account: Account,
  now: Instant,
): FieldProblems {
  const problems = reportProblems(dose, account);
  if (takesStock(dose.entry, account) && !account.quantity)
    problems.quantity = message('core.required');
  if (account.status !== 'given') return problems;
  if (account.given_at > now) problems.given_at = message('core.inFuture');
  for (const concern of dose.entry.status === 'given'
    ? []
    : concernsAbout(dose, account.given_at)) {
    const field = concern === 'allergy' ? 'override_reason' : 'reason';
    if (!account[field])
      problems[field] ??= message('medication.warningReasonNeeded');
  }
  if (versionOf(dose.order, dose.entry.order_version).is_insulin) {
    if (!account.units) problems.units = message('core.required');
    if (!account.site) problems.site = message('core.choose');
  }
  return problems;
}
