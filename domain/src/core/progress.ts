import type { ErrorBody } from './api.ts';

/** A caller that accepts this type hears how far a long request has got. */
export const PROGRESS_TYPE = 'text/event-stream';

export interface Progress {
  done: number;
  total: number;
}

/** A long request's events: its progress, and at last its reply or its failure. */
export interface WorkEvent<Reply = unknown> {
  progress?: Progress;
  reply?: Reply;
  failure?: ErrorBody & { status: number };
}

const START = 'data: ';
const END = '\n\n';

export function writeWorkEvent(event: WorkEvent): string {
  return START + JSON.stringify(event) + END;
}

/** The last whole event of those that have arrived so far. */
export function lastWorkEvent<Reply>(received: string): WorkEvent<Reply> {
  const event = received.split(END).at(-2);
  return event?.startsWith(START)
    ? (JSON.parse(event.slice(START.length)) as WorkEvent<Reply>)
    : {};
}
