import type { Role } from '@santun/domain/access';
import type { Frame } from '@santun/domain/core';
import type { Instant } from '@santun/domain/time';
import type { Db } from './driver.ts';

/** What a transaction tells every replica once it has committed. */
export type Signal =
  | {
      kind: 'frame';
      centreId: string;
      userIds?: string[];
      /** Only the sockets that have joined it hear the frame. */
      room?: string;
      frame: Frame;
    }
  | { kind: 'accessChanged'; userId: string }
  | { kind: 'outbox' };

/** An open transaction. On its own it sees no centre's rows. */
export interface Transaction {
  db: Db;
  now: Instant;
  signals: Signal[];
}

export interface UserScope extends Transaction {
  userId: string;
}

/** A transaction that sees one centre. With no user it is the system acting. */
export interface CentreScope extends Transaction {
  centreId: string;
  timezone: string;
  userId: string | null;
}

export interface MemberScope extends CentreScope {
  userId: string;
  role: Role;
}
