import type { ChatMessage } from '@santun/domain/messages';
import { dayOf, minutesBetween, type Day } from '@santun/domain/time';
import type { UnsentMessage } from './UnsentMessages.ts';

const SAME_TURN_MINUTES = 5;

export type Line = { id: string } & (
  | { kind: 'day'; day: Day }
  | { kind: 'new' }
  | { kind: 'sent'; message: ChatMessage; startsTurn: boolean }
  | { kind: 'unsent'; message: UnsentMessage }
);

/** A thread as it is drawn, newest first. One person's quick messages share a name. */
export function linesOf(
  messages: ChatMessage[],
  unsent: UnsentMessage[],
  { timezone, firstNewSeq }: { timezone: string; firstNewSeq?: number },
): Line[] {
  const days = messages.map(({ sent_at }) => dayOf(sent_at, timezone));
  const lines = messages.flatMap((message, index): Line[] => {
    const [day, previous] = [days[index], messages[index - 1]];
    const breaks: Line[] = [];
    if (day && day !== days[index - 1])
      breaks.push({ kind: 'day', id: `day of ${message.id}`, day });
    if (message.seq === firstNewSeq) breaks.push({ kind: 'new', id: 'new' });
    const startsTurn =
      breaks.length > 0 ||
      previous?.sender !== message.sender ||
      minutesBetween(previous.sent_at, message.sent_at) > SAME_TURN_MINUTES;
    return [...breaks, { kind: 'sent', id: message.id, message, startsTurn }];
  });
  for (const message of unsent)
    if (!messages.some(({ id }) => id === message.id))
      lines.push({ kind: 'unsent', id: message.id, message });
  return lines.reverse();
}
