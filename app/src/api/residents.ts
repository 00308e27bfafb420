import type {
  NewResident,
  Resident,
  ResidentEdit,
} from '@santun/domain/residents';
import { api, follows, refreshes } from './api.ts';
import type { Reading } from './reading.ts';

export const {
  useResidentsQuery,
  useAddResidentMutation,
  useEditResidentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    residents: build.query<Resident[], void>({
      query: () => ({ url: '/residents', allPages: true }),
      providesTags: follows('residents'),
    }),
    addResident: build.mutation<Resident, NewResident>({
      query: data => ({ method: 'POST', url: '/residents', data }),
      invalidatesTags: refreshes('residents'),
    }),
    editResident: build.mutation<Resident, ResidentEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/residents/${id}`,
        data,
      }),
      invalidatesTags: [...refreshes('residents'), ...refreshes('mar')],
    }),
  }),
});

/** Taken from the centre's list, so that every profile opens offline. Null: there is no such resident. */
export function useResident(id: string | undefined): Reading<Resident | null> {
  const list = useResidentsQuery();
  const resident = list.currentData?.find(candidate => candidate.id === id);
  return {
    ...list,
    currentData:
      resident ?? (list.currentData && !list.isFetching ? null : undefined),
  };
}
