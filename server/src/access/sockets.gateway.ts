import { EventEmitter } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { OnModuleDestroy } from '@nestjs/common';
import {
  SubscribeMessage,
  WebSocketGateway,
  type OnGatewayConnection,
} from '@nestjs/websockets';
import type { Role } from '@santun/domain/access';
import {
  SOCKET_TOO_OFTEN,
  SOCKET_UNAUTHORISED,
  type Change,
  type Frame,
} from '@santun/domain/core';
import { isNews } from '@santun/domain/news';
import { message } from '@santun/domain/text';
import { memoize } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { Database } from '../platform/database/database.ts';
import type { Signal } from '../platform/database/scope.ts';
import { notSignedIn, Problem, tooOften } from '../platform/http/problem.ts';
import { sendOrDrop } from '../platform/http/socket-adapter.ts';
import { LIMITS } from '../platform/limits.ts';
import { Log } from '../platform/log.ts';
import { ChangeLine } from './change-line.ts';
import { Gate, ownMemberships, type Bearer } from './gate.ts';
import { Rates } from './rates.ts';

export const SOCKET_OPTIONS = { path: '/ws' };

const RECONNECT = 1012;
const HEARTBEAT_MS = 30_000;

export interface Peer {
  bearer: Bearer;
  /** By centre. */
  roles: Map<string, Role>;
  rooms: Set<string>;
  /** The centre whose news it gets. */
  follows?: string;
  /** False while the app is in the background, where nobody sees what arrives. */
  isInView: boolean;
}

/** Every open socket. One hears only its user's centres, and closes when their access changes. */
@WebSocketGateway(SOCKET_OPTIONS)
export class Sockets
  extends EventEmitter<{ cameOrWent: [Peer]; news: [Change] }>
  implements OnGatewayConnection, OnModuleDestroy
{
  private readonly peers = new Map<WebSocket, Peer>();
  private readonly peersAt = memoize<
    (centreId: string) => Map<WebSocket, Peer>
  >(() => new Map());
  private readonly admissions = new WeakMap<WebSocket, Promise<void>>();
  private readonly silent = new WeakSet<WebSocket>();
  private readonly changes = new ChangeLine<WebSocket>((socket, data) =>
    sendOrDrop(socket, JSON.stringify({ event: 'changed', data })),
  );
  private readonly heartbeat = setInterval(
    () => this.dropSilent(),
    HEARTBEAT_MS,
  ).unref();

  constructor(
    private readonly gate: Gate,
    private readonly rates: Rates,
    private readonly log: Log,
    database: Database,
  ) {
    super();
    database.on('signal', signal => this.relay(signal));
    // Clients read everything again when they reconnect.
    database.on('gap', () => this.closeWhere(() => true));
  }

  handleConnection(socket: WebSocket, request: IncomingMessage): void {
    socket.on('pong', () => this.silent.delete(socket));
    socket.on('close', () => this.forget(socket));
    const token =
      new URLSearchParams(request.url?.split('?')[1]).get('token') ?? '';
    const admission = this.admit(socket, token).catch((error: unknown) =>
      this.refuse(socket, error),
    );
    this.admissions.set(socket, admission);
  }

  /** An app cannot see the protocol's own pings, and needs to notice a dead link. */
  @SubscribeMessage('ping')
  answerPing(): Frame {
    return { event: 'pong', data: null };
  }

  @SubscribeMessage('in_view')
  async noteView(socket: WebSocket, isInView: unknown): Promise<void> {
    await this.admissions.get(socket);
    const peer = this.peers.get(socket);
    if (!peer || typeof isInView !== 'boolean' || isInView === peer.isInView)
      return;
    peer.isInView = isInView;
    this.emit('cameOrWent', peer);
  }

  /** Who is on a socket. A frame may arrive before its token has been checked. */
  async peerOn(socket: WebSocket): Promise<Peer> {
    await this.admissions.get(socket);
    const peer = this.peers.get(socket);
    if (!peer) throw notSignedIn();
    return peer;
  }

  /** Everyone connected to this replica. */
  connected(): Peer[] {
    return [...this.peers.values()];
  }

  sendToFollowers(centreId: string, frame: Buffer): void {
    for (const socket of this.followersOf(centreId)) sendOrDrop(socket, frame);
  }

  /** For changes that the news could not tell. */
  haveFollowersRead(centreId: string, changes: Change[]): void {
    const followers = this.followersOf(centreId);
    for (const change of changes) this.changes.add(followers, change);
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeat);
  }

  private async admit(socket: WebSocket, token: string): Promise<void> {
    const peer: Peer = {
      bearer: await this.gate.identify(token),
      roles: new Map(),
      rooms: new Set(),
      isInView: true,
    };
    if (socket.readyState !== socket.OPEN) return;
    this.holdToLimits(socket, peer.bearer);
    // Listed before its centres are read, so that a revocation in between still finds it.
    this.peers.set(socket, peer);
    const memberships = await this.gate.asUser(peer.bearer, ownMemberships);
    if (!this.peers.has(socket)) return;
    for (const { centre_id, role } of memberships) {
      peer.roles.set(centre_id, role);
      this.peersAt(centre_id).set(socket, peer);
    }
    this.emit('cameOrWent', peer);
    socket.send(JSON.stringify({ event: 'ready', data: null } satisfies Frame));
  }

  private holdToLimits(socket: WebSocket, { userId, sessionId }: Bearer): void {
    this.rates.requestsBySignIn.spend(sessionId);
    const own = this.connected().filter(
      ({ bearer }) => bearer.userId === userId,
    );
    if (own.length >= LIMITS.socketsPerPerson)
      throw tooOften(message('core.tooManyRequests'));
    const countFrame = (): void => {
      try {
        this.rates.framesBySignIn.spend(sessionId);
      } catch (error) {
        this.refuse(socket, error);
      }
    };
    socket.on('message', countFrame).on('ping', countFrame);
  }

  private refuse(socket: WebSocket, error: unknown): void {
    this.forget(socket);
    if (error instanceof Problem)
      return socket.close(
        error.status === 429 ? SOCKET_TOO_OFTEN : SOCKET_UNAUTHORISED,
      );
    this.log.error('socket failed', error);
    socket.close(RECONNECT);
  }

  private forget(socket: WebSocket): void {
    const peer = this.peers.get(socket);
    this.peers.delete(socket);
    this.changes.remove(socket);
    if (!peer) return;
    for (const centreId of peer.roles.keys())
      this.peersAt(centreId).delete(socket);
    this.emit('cameOrWent', peer);
  }

  private relay(signal: Signal): void {
    if (signal.kind === 'accessChanged')
      this.closeWhere(({ bearer }) => bearer.userId === signal.userId);
    if (signal.kind !== 'frame') return;
    const { centreId, room, userIds, frame } = signal;
    // What is meant for named people, such as an alert, never waits.
    if (frame.event === 'changed' && !userIds)
      return this.relayChange(frame.data as Change);
    const audience = this.socketsAt(
      centreId,
      ({ rooms, bearer }) =>
        (!room || rooms.has(room)) &&
        (userIds?.includes(bearer.userId) ?? true),
    );
    const text = JSON.stringify(frame);
    for (const socket of audience) sendOrDrop(socket, text);
  }

  private relayChange(change: Change): void {
    const { centre_id } = change;
    const isForNews = isNews(change);
    const readers = this.socketsAt(
      centre_id,
      ({ follows }) => !isForNews || follows !== centre_id,
    );
    this.changes.add(readers, change);
    if (readers.length < this.peersAt(centre_id).size)
      this.emit('news', change);
  }

  private followersOf(centreId: string): WebSocket[] {
    return this.socketsAt(centreId, ({ follows }) => follows === centreId);
  }

  private socketsAt(
    centreId: string,
    matches: (peer: Peer) => boolean,
  ): WebSocket[] {
    const sockets: WebSocket[] = [];
    this.peersAt(centreId).forEach((peer, socket) => {
      if (matches(peer)) sockets.push(socket);
    });
    return sockets;
  }

  private closeWhere(matches: (peer: Peer) => boolean): void {
    for (const [socket, peer] of this.peers) {
      if (!matches(peer)) continue;
      this.forget(socket);
      socket.close(RECONNECT);
    }
  }

  private dropSilent(): void {
    for (const socket of this.peers.keys()) {
      if (this.silent.has(socket)) socket.terminate();
      else socket.ping();
      this.silent.add(socket);
    }
  }
}
