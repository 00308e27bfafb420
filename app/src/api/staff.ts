import type {
  Acceptance,
  Colleague,
  Invitation,
  InvitationCode,
  InvitationPreview,
  Joined,
  NewStaff,
  StaffAdded,
  StaffEdit,
  StaffMember,
  TemporaryPassword,
} from '@santun/domain/staff';
import { api, follows, refreshes } from './api.ts';
import type { Reading } from './reading.ts';

export const {
  useStaffQuery,
  useColleaguesQuery,
  useAddStaffMutation,
  useEditStaffMutation,
  useRenewPasswordMutation,
  useInvitationsQuery,
  useResendInvitationMutation,
  useWithdrawInvitationMutation,
  usePreviewInvitationMutation,
  useAcceptInvitationMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    staff: build.query<StaffMember[], void>({
      query: () => ({ url: '/staff', allPages: true }),
      providesTags: follows('staff'),
    }),
    colleagues: build.query<Colleague[], void>({
      query: () => ({ url: '/staff/elsewhere', allPages: true }),
      providesTags: follows('staff'),
    }),
    addStaff: build.mutation<StaffAdded, NewStaff>({
      query: data => ({ method: 'POST', url: '/staff', data }),
      invalidatesTags: refreshes('staff'),
    }),
    editStaff: build.mutation<StaffMember, StaffEdit & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PATCH',
        url: `/staff/${id}`,
        data,
      }),
      invalidatesTags: refreshes('staff'),
    }),
    renewPassword: build.mutation<void, TemporaryPassword & { id: string }>({
      query: ({ id, ...data }) => ({
        method: 'PUT',
        url: `/staff/${id}/temporary-password`,
        data,
      }),
      invalidatesTags: refreshes('staff'),
    }),
    invitations: build.query<Invitation[], void>({
      query: () => ({ url: '/invitations', allPages: true }),
      providesTags: follows('staff'),
    }),
    resendInvitation: build.mutation<void, string>({
      query: id => ({
        method: 'POST',
        url: `/invitations/${id}/resend`,
        data: {},
      }),
      invalidatesTags: refreshes('staff'),
    }),
    withdrawInvitation: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: `/invitations/${id}` }),
      invalidatesTags: refreshes('staff'),
    }),
    previewInvitation: build.mutation<InvitationPreview, InvitationCode>({
      query: data => ({ method: 'POST', url: '/invitations/preview', data }),
      extraOptions: { isPublic: true },
    }),
    acceptInvitation: build.mutation<Joined, Acceptance>({
      query: data => ({ method: 'POST', url: '/invitations/accept', data }),
      extraOptions: { isPublic: true },
    }),
  }),
});

export function useStaffMember(id: string): Reading<StaffMember | null> {
  const list = useStaffQuery();
  const absent = list.currentData && !list.isFetching ? null : undefined;
  const member = list.currentData?.find(({ user_id }) => user_id === id);
  return { ...list, currentData: member ?? absent };
}
