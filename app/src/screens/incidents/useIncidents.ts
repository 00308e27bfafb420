import { isMadeOn } from '@santun/domain/amendments';
import type { Page } from '@santun/domain/core';
import {
  INCIDENTS,
  isGraver,
  stateOf,
  type Incident,
  type IncidentEntry,
  type Report,
  type SignOff,
} from '@santun/domain/incidents';
import {
  selectListed,
  useIncidentQuery,
  useIncidentsInfiniteQuery,
  type IncidentFilter,
} from '../../api/incidents.ts';
import type { Reading } from '../../api/reading.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import type { QueuedWrite } from '../../offline/WriteQueue.ts';
import { useStoreValue } from '../../redux/hooks.ts';
import { readKey } from '../../redux/status.ts';
import type { Listing } from '../amendments/recordIn.ts';
import {
  authorOf,
  newRecord,
  timesOf,
  withQueued,
  type Local,
} from '../amendments/withQueued.ts';

export interface LocalIncident extends Local<Incident> {
  entries: Local<IncidentEntry>[];
  photos: Local<Incident['photos'][number]>[];
}

/** The body of a queued follow-up, sign-off or photo. */
export type Addition = { incident_id: string } & Partial<
  Pick<IncidentEntry, 'body' | 'told'> & SignOff
>;

function recordOf(write: QueuedWrite): Incident {
  const { resident_id = null, ...content } = write.body as Report;
  return {
    ...newRecord(write),
    ...content,
    ...authorOf(write),
    resident_id,
    signed_version: null,
    entries: [],
    photos: [],
  };
}

function withAddition(
  incident: LocalIncident,
  write: QueuedWrite,
): LocalIncident {
  const { id, acted_at } = write;
  const { incident_id, body = '', told = [] } = write.body as Addition;
  const { entries, photos } = incident;
  if (
    incident_id !== incident.id ||
    [...entries, ...photos].some(held => held.id === id)
  )
    return incident;
  if (write.kind === 'incidents.photo')
    return { ...incident, photos: [...photos, { id, acted_at, write }] };

  const kind = write.kind === 'incidents.sign_off' ? 'sign_off' : 'follow_up';
  const signs =
    kind === 'sign_off' &&
    write.state !== 'rejected' &&
    isMadeOn(incident, write.body as SignOff);
  return {
    ...incident,
    signed_version: signs ? incident.version : incident.signed_version,
    entries: [
      ...entries,
      { ...timesOf(write), ...authorOf(write), id, kind, body, told, write },
    ],
  };
}

function withUnsent(
  pages: Page<Incident>[],
  writes: QueuedWrite[],
): LocalIncident[] {
  const own = writes.filter(({ topic }) => topic === 'incidents');
  return withQueued(INCIDENTS, { pages, writes: own, recordOf }).map(incident =>
    own.reduce(withAddition, incident),
  );
}

/** A list of reports, with what this phone has not yet sent. */
export function useIncidents(filter: IncidentFilter): Listing<LocalIncident> {
  const reading = useIncidentsInfiniteQuery(filter);
  const fetchedAt = useStoreValue(
    ({ status }) => status.fetchedAt[readKey(reading)] ?? '',
  );
  // A report that was sent from here leaves the open list when someone else signs it off.
  const writes = useQueuedWrites().filter(
    ({ sent_at }) => !sent_at || sent_at > fetchedAt,
  );
  const { state, resident_id } = filter;
  return {
    reading,
    records: withUnsent(reading.currentData?.pages ?? [], writes).filter(
      incident =>
        (!state || stateOf(incident) === state) &&
        (!resident_id || incident.resident_id === resident_id),
    ),
  };
}

/** True while the server does not have the report itself. */
export function useIsUnsent(id: string): boolean {
  return useQueuedWrites('incidents.record').some(
    write => write.id === id && write.state !== 'sent',
  );
}

/** True while the report, or an amendment that alerts the nurses again, has not reached them. */
export function useIsUntold(incident: Incident): boolean {
  const waiting = useQueuedWrites(
    'incidents.amend',
    ({ state }) => state === 'waiting',
  );
  const told = incident.amendments.find(({ id }) =>
    waiting.some(write => write.id === id),
  )?.before;
  return useIsUnsent(incident.id) || isGraver(told ?? incident, incident);
}

export function useIncident(id: string): Reading<LocalIncident> {
  const reading = useIncidentQuery(id, { skip: useIsUnsent(id) });
  const listed = useStoreValue(state => selectListed(state, id));
  const known = reading.currentData ?? listed;
  const pages = [{ items: known ? [known] : [], next: null }];
  return {
    ...reading,
    currentData: withUnsent(pages, useQueuedWrites()).find(
      incident => incident.id === id,
    ),
  };
}
