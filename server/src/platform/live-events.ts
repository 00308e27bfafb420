import type { Change, Frame, Topic } from '@santun/domain/core';
import { chunk } from 'es-toolkit';
import type { CentreScope, Transaction } from './database/scope.ts';

// A signal must fit PostgreSQL's 8,000-byte notification.
const RECIPIENTS_PER_SIGNAL = 100;

/** After the commit, sends a frame to the centre's sockets, or to some members' only. */
export function sendFrame(
  { centreId, signals }: CentreScope,
  frame: Frame,
  recipients?: string[],
): void {
  const groups = recipients
    ? chunk(recipients, RECIPIENTS_PER_SIGNAL)
    : [undefined];
  for (const userIds of groups)
    signals.push({ kind: 'frame', centreId, userIds, frame });
}

/** Has open screens read a topic again. */
export function announce(scope: CentreScope, topic: Topic, id?: string): void {
  const data: Change = { centre_id: scope.centreId, topic, id };
  sendFrame(scope, { event: 'changed', data });
}

/** As `announce`, for what only some members see, such as their unread counts. */
export function announceTo(
  scope: CentreScope,
  userIds: string[],
  topic: Topic,
): void {
  const data: Change = { centre_id: scope.centreId, topic };
  sendFrame(scope, { event: 'changed', data }, userIds);
}

/** Closes a person's sockets, so that each must prove its access afresh. */
export function accessChanged({ signals }: Transaction, userId: string): void {
  signals.push({ kind: 'accessChanged', userId });
}
