import type { ErrorBody } from '../core/index.ts';
import type { Instant } from '../time/index.ts';

export interface ChatMessage {
  id: string;
  channel_id: string;
  /** Counts a channel's messages from 1, with no gaps, in the order of their commits. */
  seq: number;
  sender: string;
  sender_name: string;
  body: string;
  sent_at: Instant;
}

export interface Channel {
  id: string;
  centre_id: string;
  version: number;
  name: string;
  /** The one that every centre starts with. The app names it in the reader's language. */
  is_general: boolean;
  last_message: ChatMessage | null;
  /** How far the caller has read. */
  read_seq: number;
  unread: number;
}

/** The data of the server's `message` frame. */
export interface MessageFrame extends ChatMessage {
  channelId: string;
}

/** The data of a `joined` frame. Every message after `seq` will arrive on this socket. */
export interface Joined {
  channelId: string;
  seq: number;
}

/** The data of an `error` frame, with the id of the message that it refuses. */
export interface FrameError extends ErrorBody {
  id?: string;
}
