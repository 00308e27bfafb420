import type { Frame } from '@santun/domain/core';
import { Backoff } from './Backoff.ts';
import { Emitter } from './Emitter.ts';

const HEARTBEAT_MS = 20_000;
const LONGEST_SILENCE_MS = 1.5 * HEARTBEAT_MS;

/** The socket, kept open. Each connection begins with a `ready` frame and ends with `closed`. */
export class LiveLink {
  readonly frames = new Emitter<Frame>();
  isReady = false;
  private readonly backoff = new Backoff();
  private address?: () => Promise<string>;
  private socket?: WebSocket;
  private heartbeat?: ReturnType<typeof setInterval>;
  private isDialling = false;
  private heardAt = 0;

  /** `address` is asked again for each connection, as the token in it expires. */
  open(address: () => Promise<string>): void {
    this.close();
    this.address = address;
    void this.dial();
  }

  close(): void {
    this.address = undefined;
    this.drop();
    this.backoff.reset();
  }

  /** Connects now, unless it is connected. A phone that slept wakes with a dead socket. */
  readonly dial = async (): Promise<void> => {
    if (this.isReady && Date.now() - this.heardAt > LONGEST_SILENCE_MS)
      this.drop();
    const { address } = this;
    if (!address || this.socket || this.isDialling) return;
    this.isDialling = true;
    const url = await address().catch(() => null);
    this.isDialling = false;
    if (url && address === this.address) this.attach(new WebSocket(url));
    else this.drop();
  };

  /** Gives the connection up for dead, and tries again after a pause. */
  readonly drop = (): void => {
    const { socket } = this;
    this.socket = undefined;
    this.isReady = false;
    clearInterval(this.heartbeat);
    if (socket) {
      socket.onmessage = socket.onclose = null;
      socket.close();
      this.frames.emit({ event: 'closed', data: null });
    }
    if (this.address) this.backoff.schedule(() => void this.dial());
  };

  /** False when there is no connection to send on. */
  send(frame: Frame): boolean {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
    return this.isReady;
  }

  private attach(socket: WebSocket): void {
    let wasHeard = false;
    this.socket = socket;
    socket.onclose = this.drop;
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as Frame;
      wasHeard = true;
      this.heardAt = Date.now();
      if (frame.event === 'ready') {
        this.isReady = true;
        this.backoff.reset();
      }
      this.frames.emit(frame);
    };
    // Walking out of Wi-Fi range closes nothing: the socket only falls silent.
    this.heartbeat = setInterval(() => {
      if (!wasHeard) return this.drop();
      wasHeard = false;
      this.send({ event: 'ping', data: null });
    }, HEARTBEAT_MS);
  }
}
