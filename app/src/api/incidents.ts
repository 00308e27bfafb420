import type { Page } from '@santun/domain/core';
import type { FileLink } from '@santun/domain/files';
import type { Incident, IncidentQuery } from '@santun/domain/incidents';
import type { StoreState } from '../redux/store.ts';
import { api, byCursor, follows } from './api.ts';
import { forFileLink } from './files.ts';
import { loadedItems } from './reading.ts';

export type IncidentFilter = Omit<IncidentQuery, 'cursor'>;

const incidentsApi = api.injectEndpoints({
  endpoints: build => ({
    incidents: build.infiniteQuery<Page<Incident>, IncidentFilter, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: '/incidents',
        params: { ...queryArg, cursor },
      }),
      providesTags: follows('incidents'),
    }),
    incident: build.query<Incident, string>({
      query: id => ({ url: `/incidents/${id}` }),
      providesTags: follows('incidents'),
    }),
    incidentPhoto: build.query<FileLink, string>({
      query: id => ({ url: `/incident-photos/${id}` }),
      providesTags: (_link, _error, id) => follows('incidents', id),
      ...forFileLink,
    }),
  }),
});

export const {
  useIncidentsInfiniteQuery,
  useIncidentQuery,
  useIncidentPhotoQuery,
} = incidentsApi;

/** A report from any list that has loaded, so that its card opens offline too. */
export function selectListed(
  state: StoreState,
  id: string,
): Incident | undefined {
  const { endpoints, util } = incidentsApi;
  return util
    .selectCachedArgsForQuery(state, 'incidents')
    .flatMap(filter =>
      loadedItems({
        currentData: endpoints.incidents.select(filter)(state).data,
      }),
    )
    .find(incident => incident.id === id);
}
