import { createContext } from 'react';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
  /** True when the person tapped the notification. */
  opened?: boolean;
}

/** What an operator implements over the push vendor of their choice. */
export interface PushService {
  /** Asks for permission if need be. Resolves to the device's token, or null if refused. */
  register(): Promise<string | null>;
  /** Returns a function that stops listening. A tap that came before any listener goes to the first. */
  onMessage(callback: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PushPermission>;
}

export const PushContext = createContext<PushService | undefined>(undefined);
