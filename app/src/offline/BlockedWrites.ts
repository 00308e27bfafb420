import type { ApiClient } from '../api/ApiClient.ts';

const LOSSES_TO_BE_SURE = 10;
const REST_MS = 60_000;

/** A firewall that dislikes one note's words looks like no network, yet lets all else through. */
export class BlockedWrites {
  private readonly losses = new Map<string, { count: number; at: number }>();

  constructor(private readonly client: ApiClient) {}

  /** Notes that a write got no answer. True once that has kept happening to it alone. */
  async noteLoss(id: string): Promise<boolean> {
    try {
      await this.client.request({ url: '/health' });
    } catch {
      return false;
    }
    const count = (this.losses.get(id)?.count ?? 0) + 1;
    this.losses.set(id, { count, at: Date.now() });
    return this.has(id);
  }

  /** True for a while after each try, since a try makes the whole app think itself offline. */
  has(id: string): boolean {
    const { count = 0, at = 0 } = this.losses.get(id) ?? {};
    return count >= LOSSES_TO_BE_SURE && Math.abs(Date.now() - at) < REST_MS;
  }
}
