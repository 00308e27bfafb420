import type { ServerInfo } from '@santun/domain/core';
import { api } from './api.ts';

export const installationApi = api.injectEndpoints({
  endpoints: build => ({
    serverInfo: build.query<ServerInfo, void>({
      query: () => ({ url: '/info' }),
      extraOptions: { isPublic: true },
    }),
  }),
});

export const { useServerInfoQuery } = installationApi;
