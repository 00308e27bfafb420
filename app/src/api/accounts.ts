import type {
  PasswordChange,
  Reset,
  ResetCode,
  ResetGrant,
  ResetRequest,
  Setup,
} from '@santun/domain/accounts';
import { api } from './api.ts';

export const {
  useSetUpMutation,
  useSendResetCodeMutation,
  useVerifyResetCodeMutation,
  useCompleteResetMutation,
  useChangePasswordMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    setUp: build.mutation<unknown, Setup>({
      query: data => ({ method: 'POST', url: '/setup', data }),
      extraOptions: { isPublic: true },
    }),
    sendResetCode: build.mutation<void, ResetRequest>({
      query: data => ({ method: 'POST', url: '/auth/reset', data }),
      extraOptions: { isPublic: true },
    }),
    verifyResetCode: build.mutation<ResetGrant, ResetCode>({
      query: data => ({ method: 'POST', url: '/auth/reset/verify', data }),
      extraOptions: { isPublic: true },
    }),
    completeReset: build.mutation<void, Reset>({
      query: data => ({ method: 'POST', url: '/auth/reset/complete', data }),
      extraOptions: { isPublic: true },
    }),
    changePassword: build.mutation<void, PasswordChange>({
      query: data => ({ method: 'POST', url: '/auth/password', data }),
    }),
  }),
});
