import {
  mergeChart,
  type Chart,
  type HeldChart,
  type LatestGlucose,
  type Medication,
  type NewOrder,
  type OrderChange,
  type OrderDecision,
  type OrderVersion,
} from '@santun/domain/medication';
import type { Day } from '@santun/domain/time';
import { api, follows, followsNews, refreshes } from './api.ts';
import { heldQuery } from './heldQuery.ts';
import { takesNews } from './takesNews.ts';

const GLUCOSE = { url: '/mar/glucose', allPages: true };

const ORDERS_CHANGED = [...refreshes('medications'), ...refreshes('mar')];

export const medicationApi = api.injectEndpoints({
  endpoints: build => ({
    heldChart: build.query<HeldChart, void>({
      ...heldQuery({
        url: '/mar/chart',
        topic: 'mar',
        merge: mergeChart,
        sequelIn: news => news.chart,
      }),
      providesTags: [...followsNews('mar'), ...follows('medications')],
    }),
    dayChart: build.query<Chart, { residentId: string; date: Day }>({
      query: ({ residentId, date }) => ({
        url: `/residents/${residentId}/mar/chart`,
        params: { date },
      }),
      providesTags: (_chart, _error, { residentId }) =>
        follows('mar', residentId),
    }),
    latestGlucose: build.query<LatestGlucose[], void>({
      query: () => GLUCOSE,
      onCacheEntryAdded: takesNews<LatestGlucose[]>(
        'vitals',
        GLUCOSE,
        (_held, news) => news.glucose,
      ),
      providesTags: [...followsNews('vitals'), ...follows('medications')],
    }),
    medications: build.query<Medication[], string>({
      query: residentId => ({
        url: `/residents/${residentId}/medications`,
        allPages: true,
      }),
      providesTags: (_list, _error, residentId) =>
        follows('medications', residentId),
    }),
    orderVersions: build.query<OrderVersion[], string>({
      query: id => ({ url: `/medications/${id}/versions`, allPages: true }),
      providesTags: follows('medications'),
    }),
    addOrder: build.mutation<Medication, NewOrder & { residentId: string }>({
      query: ({ residentId, ...data }) => ({
        method: 'POST',
        url: `/residents/${residentId}/medications`,
        data,
      }),
      invalidatesTags: ORDERS_CHANGED,
    }),
    changeOrder: build.mutation<Medication, OrderChange & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/medications/${id}`,
        data,
      }),
      invalidatesTags: ORDERS_CHANGED,
    }),
    decideOrder: build.mutation<
      Medication,
      OrderDecision & { id: string; decision: 'stop' | 'override' }
    >({
      query: ({ id, decision, ...data }) => ({
        method: 'POST',
        url: `/medications/${id}/${decision}`,
        data,
      }),
      invalidatesTags: ORDERS_CHANGED,
    }),
  }),
});

export const {
  useHeldChartQuery,
  useDayChartQuery,
  useLatestGlucoseQuery,
  useMedicationsQuery,
  useOrderVersionsQuery,
  useAddOrderMutation,
  useChangeOrderMutation,
  useDecideOrderMutation,
} = medicationApi;
