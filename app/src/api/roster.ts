import type {
  CopyOutcome,
  DraftsOutcome,
  NewShift,
  RosterWeek,
  Shift,
  ShiftEdit,
  ShiftPresets,
} from '@santun/domain/roster';
import type { Day } from '@santun/domain/time';
import { api, follows, refreshes } from './api.ts';

const invalidatesTags = refreshes('shifts');

export const {
  useRosterWeekQuery,
  usePlaceShiftMutation,
  useEditShiftMutation,
  useRemoveShiftMutation,
  useCopyWeekMutation,
  useSettleDraftsMutation,
  useSetPresetsMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    rosterWeek: build.query<RosterWeek, Day>({
      query: week => ({ url: '/roster', params: { week } }),
      providesTags: [
        ...follows('shifts'),
        ...follows('requests'),
        ...follows('workCalendar'),
      ],
    }),
    placeShift: build.mutation<Shift, NewShift>({
      query: data => ({ method: 'POST', url: '/shifts', data }),
      invalidatesTags,
    }),
    editShift: build.mutation<Shift, ShiftEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/shifts/${id}`,
        data,
      }),
      invalidatesTags,
    }),
    removeShift: build.mutation<Shift, string>({
      query: id => ({ method: 'DELETE', url: `/shifts/${id}` }),
      invalidatesTags,
    }),
    copyWeek: build.mutation<CopyOutcome, Day>({
      query: week => ({ method: 'POST', url: '/roster/copy', data: { week } }),
      invalidatesTags,
    }),
    settleDrafts: build.mutation<
      DraftsOutcome,
      { verb: 'publish' | 'discard'; week: Day }
    >({
      query: ({ verb, ...data }) => ({
        method: 'POST',
        url: `/roster/${verb}`,
        data,
      }),
      invalidatesTags,
    }),
    setPresets: build.mutation<ShiftPresets, ShiftPresets>({
      query: data => ({ method: 'PUT', url: '/roster/presets', data }),
      invalidatesTags,
    }),
  }),
});
