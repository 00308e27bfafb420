import { INJECTION_SITES, type DoseRecord } from '@santun/domain/medication';
import { initialsOf } from '@santun/domain/text';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Table } from '../pdf/document.ts';
import type { Printing } from './printing.ts';
import { cell, factTable, tableOf, unbroken } from './tables.ts';

const CODES = ['refused', 'held', 'missed', 'away', 'cancelled'] as const;
export type Code = (typeof CODES)[number];

const GAP = '     ';

/** By the person's id. No two are alike, and none is a single letter, as the codes are. */
export function initialsFor(records: DoseRecord[]): Map<string, string> {
  const initials = new Map<string, string>();
  const people = uniqBy(records, ({ by }) => by);
  for (const { by, by_name } of sortBy(people, ['by_name', 'by'])) {
    const letters = initialsOf(by_name);
    const taken = [...initials.values()];
    let mark = [...letters].length > 1 ? letters : `${letters || '#'}1`;
    for (let count = 2; taken.includes(mark); count++) mark = letters + count;
    initials.set(by, mark);
  }
  return initials;
}

export function codeKey(p: Printing): Table {
  const codes = CODES.map(code => {
    const meaning = p.say(
      code === 'away' ? 'medication.heldAway' : `medication.statuses.${code}`,
    );
    return `${p.say(`printouts.mar.codes.${code}`)} = ${meaning}`;
  });
  const text = [
    p.say('printouts.mar.key.given'),
    ...codes,
    p.say('printouts.mar.key.note'),
    p.say('printouts.mar.key.shaded'),
  ]
    .map(unbroken)
    .join(GAP);
  return tableOf('plain', [0], [[cell({ text, size: 7.5 })]]);
}

export const siteNumber = (site: DoseRecord['site']): string =>
  site ? String(INJECTION_SITES.indexOf(site) + 1) : '';

export function signatureKey(
  p: Printing,
  records: DoseRecord[],
  initials: Map<string, string>,
): Table[] {
  const people = uniqBy(records, ({ by }) => by)
    .map(({ by, by_name }) => `${initials.get(by)} = ${by_name}`)
    .sort();
  const sites = INJECTION_SITES.filter(used =>
    records.some(({ site }) => site === used),
  ).map(
    site =>
      `${siteNumber(site)} = ${p.say(`medication.insulin.sites.${site}`)}`,
  );
  const key = (title: string, lines: string[]): Table[] =>
    lines.length > 0
      ? [
          factTable(
            title,
            4,
            lines.map(line => cell(line)),
          ),
        ]
      : [];
  return [
    ...key(p.say('printouts.mar.initials'), people),
    ...key(p.say('medication.insulin.site'), sites),
  ];
}
