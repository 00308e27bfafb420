import type { NewHeldWrite } from '@santun/domain/sync';
import { UPLOAD_TIMEOUT_MS, type ApiClient } from '../api/ApiClient.ts';
import { failureOf } from '../api/failure.ts';
import type { QueuedWrite } from './WriteQueue.ts';

/** Posts a write as its author, at its centre, and resolves to the reply. */
export async function deliver(
  client: ApiClient,
  write: QueuedWrite,
  attachment?: string,
): Promise<object> {
  const { id, url, summary, acted_at, clock_offset_ms, author, centre_id } =
    write;
  const body = { ...write.body, id, acted_at, clock_offset_ms, attachment };
  const post = (path: string, data: object): Promise<object> =>
    client.request({
      method: 'POST',
      url: path,
      data,
      timeout: attachment ? UPLOAD_TIMEOUT_MS : undefined,
      caller: { userId: author.id, centreId: centre_id, isQueued: true },
    });
  try {
    return await post(url, body);
  } catch (error) {
    if (failureOf(error).code !== 'not_a_member') throw error;
    // The care was still given, so a deactivated author's record goes to a nurse.
    const held: NewHeldWrite = { id, acted_at, centre_id, url, summary, body };
    return post('/held-writes', held);
  }
}
