import { pick, sortBy } from 'es-toolkit';
import type { KeptRecord, RecordKind } from '../amendments/index.ts';
import type { BedsideTimes } from '../core/index.ts';
import type { Instant } from '../time/index.ts';
import type {
  Circumstance,
  Harm,
  IncidentAction,
  IncidentKind,
  IncidentPlace,
  Party,
} from './vocabulary.ts';

export interface Telling {
  party: Party;
  name: string;
  at: Instant;
}

export interface IncidentContent {
  kind: IncidentKind;
  occurred_at: Instant;
  place: IncidentPlace;
  harm: Harm;
  circumstances: Circumstance[];
  description: string;
  actions: IncidentAction[];
  action_note: string;
  told: Telling[];
}

/** Added to a report afterwards, and never changed. */
export interface IncidentEntry extends BedsideTimes {
  id: string;
  kind: 'follow_up' | 'sign_off';
  body: string;
  told: Telling[];
  author: string;
  author_name: string;
}

export interface IncidentPhoto {
  id: string;
  acted_at: Instant;
}

interface IncidentReport extends KeptRecord<IncidentContent> {
  author: string;
  author_name: string;
  /** The version that was last signed off. */
  signed_version: number | null;
}

export interface Incident extends IncidentReport {
  /** Oldest first, as are the photos. */
  entries: IncidentEntry[];
  photos: IncidentPhoto[];
}

export const INCIDENTS: RecordKind<IncidentContent, Incident> = {
  topic: 'incidents',
  permission: 'incidents.report',
  authorOf: ({ author, author_name }) => ({
    id: author,
    full_name: author_name,
  }),
  timeOf: incident => incident.occurred_at,
  contentOf: source =>
    pick(source, [
      'kind',
      'occurred_at',
      'place',
      'harm',
      'circumstances',
      'description',
      'actions',
      'action_note',
      'told',
    ]),
  corrected: (_incident, content) => content,
};

export const INCIDENT_STATES = ['open', 'signed_off', 'struck'] as const;
export type IncidentState = (typeof INCIDENT_STATES)[number];

/** A sign-off vouches for one version, so an amendment opens the report again. */
export function stateOf({
  struck,
  version,
  signed_version,
}: Pick<Incident, 'struck' | 'version' | 'signed_version'>): IncidentState {
  if (struck) return 'struck';
  return signed_version === version ? 'signed_off' : 'open';
}

/** Everyone who was told, in the report or since, in the order of the telling. */
export function everyoneTold({ told, entries }: Incident): Telling[] {
  return sortBy([...told, ...entries.flatMap(entry => entry.told)], ['at']);
}

/** True when a correction says something graver than the nurses were told. */
export function isGraver(
  before: IncidentContent,
  after: IncidentContent,
): boolean {
  const isNew = (says: (content: IncidentContent) => boolean): boolean =>
    says(after) && !says(before);
  return (
    isNew(({ harm }) => harm === 'serious') ||
    isNew(({ circumstances }) => circumstances.includes('hit_head'))
  );
}
