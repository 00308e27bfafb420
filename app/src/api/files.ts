import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type StoredFile,
} from '@santun/domain/files';
import { message } from '@santun/domain/text';
import type { AxiosRequestConfig } from 'axios';
import type { PickedFile } from '../device/pickedFile.ts';
import { say } from '../i18n/i18n.ts';
import { useMember } from '../redux/hooks.ts';
import { UPLOAD_TIMEOUT_MS } from './ApiClient.ts';
import { client } from './client.ts';
import { ApiError } from './failure.ts';

/** Spread into a query for a `FileLink`, which expires and so is never kept. */
export const forFileLink = {
  keepUnusedDataFor: 0,
  extraOptions: { isFleeting: true },
};

/** The request that carries one file. It throws for one that the server would refuse as too large. */
export function uploadOf({ size, part }: PickedFile): AxiosRequestConfig {
  if (size && size > MAX_FILE_BYTES)
    throw new ApiError({
      status: 413,
      code: 'too_large',
      message: say(message('files.tooLarge', { max: MAX_FILE_MEGABYTES })),
    });
  const data = new FormData();
  data.append('file', part);
  return {
    method: 'POST',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
  };
}

export function useUpload(): (file: PickedFile) => Promise<StoredFile> {
  const { user, centre } = useMember();
  return async file =>
    client.request<StoredFile>({
      ...uploadOf(file),
      url: '/files',
      timeout: UPLOAD_TIMEOUT_MS,
      caller: { userId: user.id, centreId: centre.centre_id },
    });
}
