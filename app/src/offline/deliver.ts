import type { NewHeldWrite } from '@santun/domain/sync';
import { UPLOAD_TIMEOUT_MS, type ApiClient } from '../api/ApiClient.ts';
import { failureOf } from '../api/failure.ts';
import type { QueuedWrite } from './WriteQueue.ts';

const isBarred = (error: unknown): boolean =>
  ['not_a_member', 'forbidden'].includes(failureOf(error).code);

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
    if (!isBarred(error)) throw error;
    // The care was still given, so a record whose author has lost their role goes to a nurse.
    const held: NewHeldWrite = { id, acted_at, centre_id, url, summary, body };
    return post('/held-writes', held).catch((refusal: unknown) => {
      // If they have lost nothing, the first refusal is the one that says why.
      throw isBarred(refusal) ? error : refusal;
    });
  }
}
