import {
  lastWorkEvent,
  PROGRESS_TYPE,
  type Progress,
} from '@santun/domain/core';
import type { AxiosRequestConfig } from 'axios';
import { debounce } from 'es-toolkit';
import { TIMEOUT_MS, type ApiClient } from './ApiClient.ts';
import { ApiError, UNREACHABLE } from './failure.ts';

/** Calls a route that reports its progress. It may take any time, as long as it is never silent. */
export async function longCall<Reply extends object>(
  client: ApiClient,
  config: AxiosRequestConfig,
  onProgress: (progress: Progress) => void,
): Promise<Reply> {
  const ending = new AbortController();
  config.signal?.addEventListener?.('abort', () => ending.abort());
  const heard = debounce(() => {
    client.reachability.emit(false);
    ending.abort();
  }, TIMEOUT_MS);
  heard();
  const body = await client
    .request<Reply | string>({
      ...config,
      headers: { ...config.headers, Accept: PROGRESS_TYPE },
      timeout: 0,
      signal: ending.signal,
      onUploadProgress: heard,
      onDownloadProgress: ({ event }) => {
        heard();
        const { target } = event as { target: XMLHttpRequest | null };
        const { progress } = lastWorkEvent(target?.responseText ?? '');
        if (progress) onProgress(progress);
      },
    })
    .finally(heard.cancel);
  // Work that ends before its first report is answered in the usual way.
  if (typeof body !== 'string') return body;
  const { reply, failure = UNREACHABLE } = lastWorkEvent<Reply>(body);
  if (!reply) throw new ApiError(failure);
  return reply;
}
