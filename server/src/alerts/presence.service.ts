import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { addMinutes } from '@santun/domain/time';
import { and, eq, gt, lte, ne, or } from 'drizzle-orm';
import { uniq, xor } from 'es-toolkit';
import { Sockets, type Peer } from '../access/sockets.gateway.ts';
import { Database } from '../platform/database/database.ts';
import type { CentreScope } from '../platform/database/scope.ts';
import { Jobs } from '../platform/jobs.ts';
import { sendFrame } from '../platform/live-events.ts';
import { Log } from '../platform/log.ts';
import { nursePresence } from './alerts.tables.ts';

const RENEWAL_MINUTES = 0.5;
// How long a replica that died without a word is still believed.
const LEASE_MINUTES = 1.5;

const centresNursedBy = ({ roles }: Peer): string[] =>
  [...roles.keys()].filter(centreId => roles.get(centreId) === 'nurse');

/** Which nurses have the app in view. Each replica tells the others through the database. */
@Injectable()
export class PresenceService implements OnModuleDestroy {
  private readonly replicaId = randomUUID();
  private publishing = Promise.resolve();
  private isClosing = false;

  constructor(
    private readonly sockets: Sockets,
    private readonly database: Database,
    private readonly log: Log,
    jobs: Jobs,
  ) {
    sockets.on('cameOrWent', peer => {
      if (!this.isClosing) void this.publishFor([peer]);
    });
    jobs.every('renew presence', RENEWAL_MINUTES, () =>
      this.publishFor(sockets.connected()),
    );
  }

  async connectedNurses({ db, now, centreId }: CentreScope): Promise<string[]> {
    const elsewhere = await db
      .select()
      .from(nursePresence)
      .where(
        and(
          ne(nursePresence.replica_id, this.replicaId),
          gt(nursePresence.expires_at, now),
        ),
      );
    return [
      ...this.nursesHere(centreId),
      ...elsewhere.flatMap(({ nurse_ids }) => nurse_ids),
    ];
  }

  onModuleDestroy(): Promise<void> {
    this.isClosing = true;
    return this.publishFor(this.sockets.connected());
  }

  private nursesHere(centreId: string): string[] {
    if (this.isClosing) return [];
    const nurses = this.sockets
      .connected()
      .filter(
        ({ isInView, roles }) => isInView && roles.get(centreId) === 'nurse',
      );
    return uniq(nurses.map(({ bearer }) => bearer.userId));
  }

  /** One after another, so that an older list never overwrites a newer. */
  private publishFor(peers: Peer[]): Promise<void> {
    for (const centreId of uniq(peers.flatMap(centresNursedBy))) {
      this.publishing = this.publishing
        .then(() =>
          this.database.asSystem(centreId, scope => this.publish(scope)),
        )
        .catch((error: unknown) => this.log.error('presence failed', error));
    }
    return this.publishing;
  }

  private async publish(scope: CentreScope): Promise<void> {
    const { db, now, centreId } = scope;
    const nurse_ids = this.nursesHere(centreId);
    const replaced = await db
      .delete(nursePresence)
      .where(
        or(
          eq(nursePresence.replica_id, this.replicaId),
          lte(nursePresence.expires_at, now),
        ),
      )
      .returning();
    if (nurse_ids.length > 0)
      await db.insert(nursePresence).values({
        centre_id: centreId,
        replica_id: this.replicaId,
        nurse_ids,
        expires_at: addMinutes(now, LEASE_MINUTES),
      });
    const before = replaced.flatMap(row => row.nurse_ids);
    if (xor(before, nurse_ids).length > 0)
      sendFrame(scope, { event: 'presence', data: null });
  }
}
