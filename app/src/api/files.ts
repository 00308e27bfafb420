import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
  type StoredFile,
} from '@santun/domain/files';
import { message } from '@santun/domain/text';
import type { PickedFile } from '../device/pickedFile.ts';
import { say } from '../i18n/i18n.ts';
import { useMember } from '../redux/hooks.ts';
import { client } from './client.ts';
import { ApiError } from './failure.ts';

// The largest file on slow Wi-Fi needs far longer than an ordinary call.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Spread into a query for a `FileLink`, which expires and so is never kept. */
export const forFileLink = {
  keepUnusedDataFor: 0,
  extraOptions: { isFleeting: true },
};

export function useUpload(): (file: PickedFile) => Promise<StoredFile> {
  const { user, centre } = useMember();
  return async ({ size, part }) => {
    if (size && size > MAX_FILE_BYTES)
      throw new ApiError({
        status: 413,
        code: 'too_large',
        message: say(message('files.tooLarge', { max: MAX_FILE_MEGABYTES })),
      });
    const data = new FormData();
    data.append('file', part);
    return client.request<StoredFile>({
      method: 'POST',
      url: '/files',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      caller: { userId: user.id, centreId: centre.centre_id },
    });
  };
}
