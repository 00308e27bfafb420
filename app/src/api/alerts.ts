import type {
  Alert,
  AlertPreference,
  AlertProgress,
  AlertResponse,
  AlertSummary,
  PreferenceChange,
} from '@santun/domain/alerts';
import type { Page } from '@santun/domain/core';
import { api, byCursor, follows, refreshes } from './api.ts';

/** Stands in for a record's id, for the reads that depend on which nurses are connected. */
export const PRESENCE = 'presence';

export const {
  useAlertsInfiniteQuery,
  useLazyAlertQuery,
  useAlertSummaryQuery,
  useAlertResponseQuery,
  useAlertPreferencesQuery,
  useReadAlertMutation,
  useReadAllAlertsMutation,
  useAcknowledgeAlertMutation,
  useChangeAlertPreferenceMutation,
  useSavePushTokenMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    alerts: build.infiniteQuery<Page<Alert>, void, string>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({
        url: '/alerts',
        params: { cursor },
      }),
      providesTags: follows('alerts'),
    }),
    alert: build.query<Alert, string>({
      query: id => ({ url: `/alerts/${id}` }),
      extraOptions: { isFleeting: true },
    }),
    alertSummary: build.query<AlertSummary, void>({
      query: () => ({ url: '/alerts/summary' }),
      providesTags: follows('alerts'),
    }),
    alertResponse: build.query<AlertResponse, string>({
      query: recordId => ({ url: `/alerts/records/${recordId}` }),
      providesTags: [
        ...follows('alerts', PRESENCE),
        ...follows('incidents'),
        ...follows('vitals'),
      ],
    }),
    alertPreferences: build.query<AlertPreference[], void>({
      query: () => ({ url: '/alerts/preferences', allPages: true }),
      providesTags: [
        ...follows('alerts'),
        ...follows('attendance'),
        ...follows('shifts'),
      ],
    }),
    readAlert: build.mutation<void, string>({
      query: id => ({ method: 'POST', url: `/alerts/${id}/read`, data: {} }),
      invalidatesTags: refreshes('alerts'),
    }),
    readAllAlerts: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/alerts/read', data: {} }),
      invalidatesTags: refreshes('alerts'),
    }),
    acknowledgeAlert: build.mutation<AlertProgress, string>({
      query: id => ({
        method: 'POST',
        url: `/alerts/${id}/acknowledge`,
        data: {},
      }),
      invalidatesTags: refreshes('alerts'),
    }),
    changeAlertPreference: build.mutation<AlertPreference, PreferenceChange>({
      query: data => ({ method: 'PUT', url: '/alerts/preferences', data }),
      invalidatesTags: refreshes('alerts'),
    }),
    savePushToken: build.mutation<void, string | null>({
      query: token => ({
        method: 'PUT',
        url: '/me/push-token',
        data: { token },
      }),
    }),
  }),
});
