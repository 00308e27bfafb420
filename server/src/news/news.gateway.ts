import { setTimeout as sleep } from 'node:timers/promises';
import type { OnModuleDestroy } from '@nestjs/common';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { can } from '@santun/domain/access';
import { isUuid, type Change, type Frame } from '@santun/domain/core';
import type { News } from '@santun/domain/news';
import { groupBy, mapValues, noop, uniq } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { SOCKET_OPTIONS, Sockets } from '../access/sockets.gateway.ts';
import { Database } from '../platform/database/database.ts';
import { LIMITS } from '../platform/limits.ts';
import { Log } from '../platform/log.ts';
import { NewsService, type Marks } from './news.service.ts';

const PAUSE_MS = 1000;
// A slow phone can then fall a few frames behind without being dropped.
const MOST_BYTES = LIMITS.unreadSocketBytes / 4;

interface Desk {
  centreId: string;
  marks: Marks;
  untold: Change[];
  isBusy: boolean;
  telling?: Promise<void>;
}

const residentsIn = (changes: Change[]): News['residents'] =>
  mapValues(
    groupBy(changes, ({ topic }) => topic),
    ofTopic => uniq(ofTopic.flatMap(({ id }) => id ?? [])),
  );

/**
 * Every phone in a centre holds the same charts. Instead of having each read them
 * again at every dose, this reads what changed once, and sends it to them all.
 */
@WebSocketGateway(SOCKET_OPTIONS)
export class NewsGateway implements OnModuleDestroy {
  private readonly desks = new Map<string, Desk>();

  constructor(
    private readonly sockets: Sockets,
    private readonly database: Database,
    private readonly news: NewsService,
    private readonly log: Log,
  ) {
    sockets.on('news', change => void this.hear(change));
  }

  /** A socket that gets no answer goes on hearing `changed` frames. */
  @SubscribeMessage('follow')
  async follow(socket: WebSocket, centreId: unknown): Promise<Frame | void> {
    const peer = await this.sockets.peerOn(socket).catch(noop);
    if (!peer || !isUuid(centreId)) return;
    const role = peer.roles.get(centreId);
    if (!role || !can(role, 'residents.read')) return;
    await this.openDesk(centreId).catch(this.noteFailure);
    if (!this.desks.has(centreId)) return;
    peer.follows = centreId;
    return { event: 'following', data: centreId };
  }

  async onModuleDestroy(): Promise<void> {
    const desks = [...this.desks.values()];
    this.desks.clear();
    for (const desk of desks) desk.untold = [];
    for (const desk of desks) await desk.telling;
  }

  private async openDesk(centreId: string): Promise<void> {
    if (this.desks.has(centreId)) return;
    const marks = await this.database.asSystem(centreId, scope =>
      this.news.marksNow(scope),
    );
    if (!this.desks.has(centreId))
      this.desks.set(centreId, { centreId, marks, untold: [], isBusy: false });
  }

  /** After a quiet spell a change is told at once. Those that follow are gathered. */
  private async hear(change: Change): Promise<void> {
    const desk = this.desks.get(change.centre_id);
    desk?.untold.push(change);
    if (!desk || desk.isBusy) return;
    desk.isBusy = true;
    while (desk.untold.length > 0) {
      await (desk.telling = this.tell(desk, desk.untold.splice(0)));
      await sleep(PAUSE_MS, undefined, { ref: false });
    }
    desk.isBusy = false;
  }

  private async tell(
    { centreId, marks }: Desk,
    changes: Change[],
  ): Promise<void> {
    const data = await this.database
      .asSystem(centreId, scope =>
        this.news.read(scope, residentsIn(changes), marks),
      )
      .catch(this.noteFailure);
    const frame = data && Buffer.from(JSON.stringify({ event: 'news', data }));
    if (frame && frame.length <= MOST_BYTES)
      this.sockets.sendToFollowers(centreId, frame);
    else this.sockets.haveFollowersRead(centreId, changes);
  }

  private readonly noteFailure = (error: unknown): undefined =>
    void this.log.error('news failed', error);
}
