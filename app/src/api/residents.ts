import type { Page } from '@santun/domain/core';
import type {
  AbsenceCorrection,
  AbsenceEntry,
  Departure,
  NewResident,
  Resident,
  ResidentEdit,
  Return,
} from '@santun/domain/residents';
import type { store } from '../redux/store.ts';
import { api, byCursor, follows, refreshes } from './api.ts';
import { itemOf } from './itemOf.ts';
import { quietly, type Reading } from './reading.ts';

type About<Body> = Body & { residentId: string };

export const residentListApi = api.injectEndpoints({
  endpoints: build => ({
    residents: build.query<Resident[], void>({
      query: () => ({ url: '/residents', allPages: true }),
      providesTags: follows('residents'),
    }),
  }),
});

export function useResidentsQuery(): Reading<Resident[]> {
  return residentListApi.useResidentsQuery(undefined, {
    selectFromResult: quietly,
  });
}

const changesResident = {
  invalidatesTags: [...refreshes('residents'), ...refreshes('mar')],

  /** Shows the reply at once, so that a second edit starts from the new version. */
  async onQueryStarted(
    _body: unknown,
    {
      dispatch,
      queryFulfilled,
    }: {
      dispatch: typeof store.dispatch;
      queryFulfilled: Promise<{ data: Resident }>;
    },
  ): Promise<void> {
    const reply = await queryFulfilled.catch(() => null);
    if (!reply) return;
    const saved = reply.data;
    dispatch(
      residentListApi.util.updateQueryData('residents', undefined, list =>
        list.map(listed =>
          listed.id === saved.id && listed.version < saved.version
            ? saved
            : listed,
        ),
      ),
    );
  },
};

export const {
  useResidentAbsencesInfiniteQuery,
  useAddResidentMutation,
  useEditResidentMutation,
  useMarkAwayMutation,
  useMarkBackMutation,
  useCorrectAbsenceMutation,
  useConfirmReviewMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    residentAbsences: build.infiniteQuery<Page<AbsenceEntry>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: `/residents/${queryArg}/absences`,
        params: { cursor: pageParam },
      }),
      providesTags: (_reply, _failure, id) => follows('residents', id),
    }),
    addResident: build.mutation<Resident, NewResident>({
      query: data => ({ method: 'POST', url: '/residents', data }),
      invalidatesTags: [...refreshes('residents'), ...refreshes('enquiries')],
    }),
    editResident: build.mutation<Resident, ResidentEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/residents/${id}`,
        data,
      }),
      ...changesResident,
    }),
    markAway: build.mutation<Resident, About<Departure>>({
      query: ({ residentId, ...data }) => ({
        method: 'POST',
        url: `/residents/${residentId}/away`,
        data,
      }),
      ...changesResident,
    }),
    markBack: build.mutation<Resident, About<Return>>({
      query: ({ residentId, ...data }) => ({
        method: 'POST',
        url: `/residents/${residentId}/return`,
        data,
      }),
      ...changesResident,
    }),
    correctAbsence: build.mutation<
      Resident,
      About<AbsenceCorrection & { id: string }>
    >({
      query: ({ residentId, id, ...data }) => ({
        method: 'PATCH',
        url: `/residents/${residentId}/absences/${id}`,
        data,
      }),
      ...changesResident,
    }),
    confirmReview: build.mutation<Resident, string>({
      query: id => ({
        method: 'POST',
        url: `/residents/${id}/medication-review`,
        data: {},
      }),
      ...changesResident,
    }),
  }),
});

/** Taken from the centre's list, so that every profile opens offline. Null: there is no such resident. */
export function useResident(id: string | undefined): Reading<Resident | null> {
  return itemOf(residentListApi.useResidentsQuery(), id);
}
