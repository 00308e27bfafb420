export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The id of the record that it tells of, by which it can be cancelled. */
  about?: string;
}

/** Shown on a locked phone, so it never holds resident data. */
export interface Push {
  token: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

/** An operator's way to their push vendor. Throwing has the push tried again. */
export interface PushSender {
  send(push: Push): Promise<void>;
}

export const PUSH_SENDER = Symbol('PushSender');

export type Delivery =
  { kind: 'mail'; mail: Mail } | { kind: 'push'; push: Push };
