import { unionBy, uniqBy } from 'es-toolkit';
import type { Held } from '../sync/index.ts';
import type { Instant } from '../time/index.ts';
import type { CareChart } from './chart.ts';
import type { CareEntry } from './entry.ts';

type Unusual = Pick<CareEntry, 'remark' | 'version' | 'struck' | 'amendments'>;

const USUAL: Unusual = {
  remark: '',
  version: 1,
  struck: false,
  amendments: [],
};

/** Times are in milliseconds: since 1970, and then since the one before. */
type PackedEntry = [
  id: string,
  occurred: number,
  acted: number,
  synced: number,
  clockOffset: number,
  placeOfAuthor: number,
  kind: CareEntry['kind'],
  meal: CareEntry['meal'],
  detail: CareEntry['detail'],
  amount: number | null,
  unusual?: Unusual,
];

/** A chart as it travels and is stored. A phone holds every resident's, and unpacks only those it shows. */
export interface PackedChart extends Pick<
  CareChart,
  'resident_id' | 'targets'
> {
  authors: [id: string, name: string][];
  entries: PackedEntry[];
  weighings: [id: string, occurred: number, kg: number][];
}

export interface HeldCare extends Held {
  charts: PackedChart[];
}

const instantOf = (ms: number): Instant => new Date(ms).toISOString();

function packEntry(entry: CareEntry, placeOfAuthor: number): PackedEntry {
  const { remark, version, struck, amendments } = entry;
  const occurred = Date.parse(entry.occurred_at);
  const acted = Date.parse(entry.acted_at);
  const packed: PackedEntry = [
    entry.id,
    occurred,
    acted - occurred,
    Date.parse(entry.synced_at) - acted,
    entry.clock_offset_ms,
    placeOfAuthor,
    entry.kind,
    entry.meal,
    entry.detail,
    entry.volume_ml ?? entry.weight_kg,
  ];
  if (remark || version > 1)
    packed.push({ remark, version, struck, amendments });
  return packed;
}

function unpackEntry(
  { resident_id, authors }: PackedChart,
  packed: PackedEntry,
): CareEntry {
  const [id, occurred, acted, synced, clock_offset_ms, place, ...said] = packed;
  const [kind, meal, detail, amount, unusual = USUAL] = said;
  const [author = '', author_name = ''] = authors[place] ?? [];
  return {
    id,
    resident_id,
    occurred_at: instantOf(occurred),
    acted_at: instantOf(occurred + acted),
    synced_at: instantOf(occurred + acted + synced),
    clock_offset_ms,
    author,
    author_name,
    kind,
    meal,
    detail,
    volume_ml: kind === 'weight' ? null : amount,
    weight_kg: kind === 'weight' ? amount : null,
    ...unusual,
  };
}

export function packChart(chart: CareChart): PackedChart {
  const signed = uniqBy(chart.entries, ({ author }) => author);
  const ids = signed.map(({ author }) => author);
  return {
    ...chart,
    authors: signed.map(({ author, author_name }) => [author, author_name]),
    entries: chart.entries.map(one => packEntry(one, ids.indexOf(one.author))),
    weighings: chart.weighings.map(({ id, occurred_at, weight_kg }) => [
      id,
      Date.parse(occurred_at),
      weight_kg,
    ]),
  };
}

export function unpackChart(packed: PackedChart): CareChart {
  return {
    resident_id: packed.resident_id,
    targets: packed.targets,
    entries: packed.entries.map(entry => unpackEntry(packed, entry)),
    weighings: packed.weighings.map(([id, occurred, weight_kg]) => ({
      id,
      occurred_at: instantOf(occurred),
      weight_kg,
    })),
  };
}

/** Brings the held charts up to date. One that did not change stays the same object. */
export function mergeCare(
  held: HeldCare | undefined,
  reply: HeldCare,
): HeldCare {
  if (!held || !reply.is_partial) return reply;
  return {
    ...reply,
    is_partial: false,
    charts: unionBy(reply.charts, held.charts, chart => chart.resident_id),
  };
}
