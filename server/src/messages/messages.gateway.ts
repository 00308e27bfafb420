import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { isUuid, type Frame } from '@santun/domain/core';
import {
  joinSchema,
  newMessageSchema,
  type FrameError,
  type Joined,
} from '@santun/domain/messages';
import { DEFAULT_LANGUAGE } from '@santun/domain/text';
import { sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { Gate } from '../access/gate.ts';
import { SOCKET_OPTIONS, Sockets } from '../access/sockets.gateway.ts';
import { found, rowsOf } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { asProblem, errorBodyOf } from '../platform/http/problem.filter.ts';
import { parse } from '../platform/http/problem.ts';
import { Log } from '../platform/log.ts';
import { MessagesService } from './messages.service.ts';

@WebSocketGateway(SOCKET_OPTIONS)
export class MessagesGateway {
  constructor(
    private readonly sockets: Sockets,
    private readonly gate: Gate,
    private readonly messages: MessagesService,
    private readonly log: Log,
  ) {}

  @SubscribeMessage('join')
  async join(
    socket: WebSocket,
    data: unknown,
  ): Promise<Frame<Joined | FrameError>> {
    try {
      const { channelId } = parse(joinSchema, data ?? {});
      const seq = await this.inChannel(socket, channelId, scope =>
        this.messages.lastSeq(scope, channelId),
      );
      return { event: 'joined', data: { channelId, seq } };
    } catch (error) {
      return this.refusal(error);
    }
  }

  /** The sender's receipt is the frame that everyone in the channel gets. */
  @SubscribeMessage('message')
  async send(
    socket: WebSocket,
    data: { id?: unknown } | undefined,
  ): Promise<Frame<FrameError> | void> {
    try {
      const message = parse(newMessageSchema, data ?? {});
      await this.inChannel(socket, message.channelId, scope =>
        this.messages.send(scope, message),
      );
    } catch (error) {
      return this.refusal(error, isUuid(data?.id) ? data.id : undefined);
    }
  }

  /** Joins before it works, so that no message falls between the two. */
  private async inChannel<Result>(
    socket: WebSocket,
    channelId: string,
    work: (scope: MemberScope) => Promise<Result>,
  ): Promise<Result> {
    const { bearer, rooms } = await this.sockets.peerOn(socket);
    const centre = found(
      await this.gate.asUser(bearer, scope =>
        rowsOf<{ id: string }>(
          scope,
          sql`select * from centre_of_channel(${channelId})`,
        ),
      ),
    );
    return this.gate.asMember(bearer, centre.id, 'messages.use', scope => {
      rooms.add(channelId);
      return work(scope);
    });
  }

  private refusal(error: unknown, id?: string): Frame<FrameError> {
    const problem = asProblem(error);
    if (problem.status >= 500) this.log.error('frame failed', error);
    return {
      event: 'error',
      data: { id, ...errorBodyOf(problem, DEFAULT_LANGUAGE) },
    };
  }
}
