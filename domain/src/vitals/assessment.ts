import { pick } from 'es-toolkit';
import type { RecordKind } from '../amendments/index.ts';
import { flagOf, isFlagged } from './flags.ts';
import {
  scoreNews2,
  URGENT_POINTS,
  URGENT_TOTAL,
  type Scorable,
} from './news2.ts';
import {
  OBSERVATIONS,
  SIGNS,
  type Sign,
  type VitalReading,
  type VitalsContent,
} from './reading.ts';

/** What a reading reports, with blood pressure as one. */
export const FINDINGS = [...SIGNS, 'on_oxygen', 'consciousness'] as const;
export type Finding = (typeof FINDINGS)[number];

export function isSign(finding: Finding): finding is Sign {
  return SIGNS.includes(finding as Sign);
}

export function assess(
  reading: Scorable,
): Pick<VitalReading, 'flagged' | 'news2'> {
  return { flagged: isFlagged(reading), news2: scoreNews2(reading).total };
}

/** What a nurse must hear of: each flag, each 3, and whatever adds up to 5. */
export function concernsOf(reading: Scorable): Finding[] {
  const { points, total } = scoreNews2(reading);
  const enough = total >= URGENT_TOTAL ? 1 : URGENT_POINTS;
  return FINDINGS.filter(
    finding =>
      (isSign(finding) && flagOf(finding, reading[finding])) ||
      (points[finding] ?? 0) >= enough,
  );
}

export function needsNurse(reading: Scorable): boolean {
  return concernsOf(reading).length > 0;
}

/** True when a correction holds a concern that the nurses have not been told. */
export function raisesNewConcern(before: Scorable, after: Scorable): boolean {
  const told = concernsOf(before);
  return concernsOf(after).some(
    finding => !told.includes(finding) || before[finding] !== after[finding],
  );
}

export const VITALS: RecordKind<VitalsContent, VitalReading> = {
  topic: 'vitals',
  authorOf: reading => ({
    id: reading.recorded_by,
    full_name: reading.recorded_by_name,
  }),
  timeOf: reading => reading.taken_at,
  contentOf: source => pick(source, [...OBSERVATIONS, 'taken_at']),
  corrected: (reading, content) => ({
    ...content,
    ...assess({ ...reading, ...content }),
  }),
};
