import type { ServerInfo } from '@santun/domain/core';
import { api } from './api.ts';
import { client } from './client.ts';
import { ApiError, UNREACHABLE } from './failure.ts';

export const installationApi = api.injectEndpoints({
  endpoints: build => ({
    serverInfo: build.query<ServerInfo, void>({
      query: () => ({ url: '/info' }),
      extraOptions: { isPublic: true },
    }),
  }),
});

export const { useServerInfoQuery } = installationApi;

/** Asks an address that is not yet trusted, so it is sent no token and sets no clock. */
export async function runsSantun(address: string): Promise<boolean> {
  try {
    const { data } = await client.http.get<Partial<ServerInfo> | null>(
      '/info',
      { baseURL: address },
    );
    return data?.product === 'santun';
  } catch {
    throw new ApiError(UNREACHABLE);
  }
}
