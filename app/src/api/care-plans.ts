import type {
  CarePlan,
  CarePlanEdit,
  DatedTick,
  NewCarePlan,
  TickQuery,
} from '@santun/domain/care-plans';
import { api, follows, refreshes } from './api.ts';

export const {
  useCarePlansQuery,
  useOpenGoalsQuery,
  useTaskTicksQuery,
  useAddCarePlanMutation,
  useEditCarePlanMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    carePlans: build.query<CarePlan[], string>({
      query: residentId => ({
        url: `/residents/${residentId}/care-plans`,
        allPages: true,
      }),
      providesTags: (_plans, _error, residentId) =>
        follows('carePlans', residentId),
    }),
    openGoals: build.query<CarePlan[], void>({
      query: () => ({ url: '/care-plans', allPages: true }),
      // An id that no tick names: only edits, which refresh the whole topic, fetch it again.
      providesTags: follows('carePlans', 'open'),
    }),
    taskTicks: build.query<DatedTick[], TickQuery & { id: string }>({
      query: ({ id, ...params }) => ({
        url: `/care-tasks/${id}/ticks`,
        params,
        allPages: true,
      }),
      providesTags: follows('carePlans'),
    }),
    addCarePlan: build.mutation<CarePlan, NewCarePlan & { residentId: string }>(
      {
        query: ({ residentId, ...data }) => ({
          method: 'POST',
          url: `/residents/${residentId}/care-plans`,
          data,
        }),
        invalidatesTags: refreshes('carePlans'),
      },
    ),
    editCarePlan: build.mutation<CarePlan, CarePlanEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/care-plans/${id}`,
        data,
      }),
      invalidatesTags: refreshes('carePlans'),
    }),
  }),
});
