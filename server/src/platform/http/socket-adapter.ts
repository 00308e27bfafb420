import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import type { MessageMappingProperties } from '@nestjs/websockets';
import type { Frame } from '@santun/domain/core';
import { attempt, noop, withTimeout } from 'es-toolkit';
import { lastValueFrom, type Observable } from 'rxjs';
import type { WebSocket, WebSocketServer } from 'ws';
import { LIMITS, nestsTooDeeply } from '../limits.ts';

const FAREWELL_MS = 2000;

/** Nothing for a frame that cannot be read, which is then ignored. */
function readFrame(text: string): Frame | undefined {
  const [, frame] = attempt(() => JSON.parse(text) as Frame | null);
  return frame && !nestsTooDeeply(frame) ? frame : undefined;
}

/** What a client does not read would otherwise pile up in this process. */
export function sendOrDrop(socket: WebSocket, text: string | Buffer): void {
  if (socket.bufferedAmount > LIMITS.unreadSocketBytes) socket.terminate();
  else socket.send(text, { binary: false });
}

/** Handles each socket's frames in turn. Nest's own way holds 10 kB for every socket and gateway. */
export class SocketAdapter extends WsAdapter {
  /** The last frame in line, of each socket that has any. */
  private readonly lines = new Map<WebSocket, Promise<void>>();
  private isClosing = false;

  constructor(app: INestApplication) {
    super(app, {
      maxPayload: LIMITS.frameBytes,
      gracefulShutdown: true,
      gracePeriod: FAREWELL_MS,
    });
  }

  override bindMessageHandlers(
    socket: WebSocket,
    handlers: MessageMappingProperties[],
    toReplies: (result: unknown) => Observable<unknown>,
  ): void {
    socket.on('message', (bytes: Buffer) => {
      if (this.isClosing || socket.readyState !== socket.OPEN) return;
      const frame = readFrame(bytes.toString());
      const handler = handlers.find(({ message }) => message === frame?.event);
      if (frame && handler)
        this.answerInTurn(socket, () =>
          lastValueFrom(toReplies(handler.callback(frame.data)), {
            defaultValue: null,
          }),
        );
    });
  }

  override async close(server: WebSocketServer): Promise<void> {
    this.isClosing = true;
    const begun = (): Promise<unknown> => Promise.all(this.lines.values());
    await withTimeout(begun, FAREWELL_MS).catch(noop);
    await super.close(server);
  }

  private answerInTurn(
    socket: WebSocket,
    answer: () => Promise<unknown>,
  ): void {
    const earlier = this.lines.get(socket);
    // A client that sends faster than it is answered waits in its own buffers.
    if (earlier) socket.pause();
    const turn = Promise.resolve(earlier)
      .then(async () => {
        const reply = socket.readyState !== socket.CLOSED && (await answer());
        if (reply) sendOrDrop(socket, JSON.stringify(reply));
      })
      .catch((error: unknown) => this.logger.error(error))
      .finally(() => {
        if (this.lines.get(socket) !== turn) return;
        this.lines.delete(socket);
        if (socket.isPaused) socket.resume();
      });
    this.lines.set(socket, turn);
  }
}
