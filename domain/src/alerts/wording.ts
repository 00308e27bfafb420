import type { Message } from '../text/index.ts';

/** `key` is for a value that is itself a `MessageKey`. */
export type ValueFormat = 'day' | 'month' | 'time' | 'moment' | 'money' | 'key';

/** What an alert says inside the app, before its reader's language is known. */
export interface AlertWording {
  text: Message;
  /** Short facts for a second line. */
  facts?: Message[];
  /** How to show the values, by name, that are not plain text or numbers. */
  formats?: Record<string, ValueFormat>;
}
