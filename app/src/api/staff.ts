import type { StaffMember } from '@santun/domain/staff';
import { api, follows } from './api.ts';

export const { useStaffQuery } = api.injectEndpoints({
  endpoints: build => ({
    staff: build.query<StaffMember[], void>({
      query: () => ({ url: '/staff', allPages: true }),
      providesTags: follows('staff'),
    }),
  }),
});
