import { isLargeOffset } from '@santun/domain/core';
import {
  concernsOf,
  doseAndRoute,
  isFollowUp,
  recordTitle,
  standingRecord,
  type DoseRecord,
  type MarEntry,
} from '@santun/domain/medication';
import { dotted } from '@santun/domain/text';
import type { Content, Table } from '../pdf/document.ts';
import { because, signed } from './history.ts';
import type { Printing } from './printing.ts';
import { cell, listTable, small, strong, type Optional } from './tables.ts';

/** True when there is more to say of a dose than its box has room for. */
export function needsNote({ records }: MarEntry): boolean {
  return (
    records.length > 1 ||
    records.some(
      ({ reason, override_reason, concerns = [], clock_offset_ms = 0 }) =>
        reason ??
        override_reason ??
        concerns[0] ??
        isLargeOffset(clock_offset_ms),
    )
  );
}

function recordLines(
  p: Printing,
  record: DoseRecord,
  records: DoseRecord[],
): Optional<Content>[] {
  const { id, lost, status, reason, override_reason, by_name } = record;
  const isOutcome = !isFollowUp(record) && status !== 'entered_in_error';
  const amends =
    isOutcome && standingRecord(records.slice(0, records.indexOf(record)));
  const isReplaced = lost
    ? records.some(({ strikes }) => strikes === id)
    : isOutcome && record !== standingRecord(records);

  let title = recordTitle(record, p);
  if (lost) title = p.say('medication.dose.lostReport', { report: title });
  else if (amends)
    title = p.labelled(p.say('amendments.kinds.correction'), title);
  const text = dotted(
    title,
    isFollowUp(record) ? reason : because(p, reason),
    override_reason &&
      p.labelled(p.say('medication.allergy.overriddenPill'), override_reason),
  );
  return [{ text, struck: isReplaced }, small(signed(p, by_name, record))];
}

/** Everything that anyone said of each dose, in the order in which it reached the server. */
export function doseNotes(
  p: Printing,
  title: string,
  entries: MarEntry[],
): Table[] {
  return listTable({
    title,
    columns: [
      [p.say('printouts.when'), 132],
      [p.say('medication.order.medicine'), 200],
      [p.say('printouts.record'), 0],
    ],
    rows: entries.map(({ records, ...entry }, index) => [
      cell(
        `${entry.as_needed ? '' : `[${index + 1}]  `}${p.moment(entry.scheduled_at)}`,
      ),
      cell(strong(entry.drug), small(doseAndRoute(entry, p))),
      cell(
        ...concernsOf(records).map(name =>
          strong(p.say(`medication.concerns.${name}`)),
        ),
        ...records.flatMap(record => recordLines(p, record, records)),
      ),
    ]),
  });
}
