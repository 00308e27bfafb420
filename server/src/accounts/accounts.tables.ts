import type { Language } from '@santun/domain/text';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/database/columns.ts';

// These tables belong to the installation: one account can work at many centres.

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  full_name: text().notNull(),
  email: text().notNull().unique(),
  /** For mail and push, which no request is there to choose. */
  language: text().$type<Language>().notNull().default('en'),
  /** Null for an account that its owner made, at set-up or from an invitation. */
  created_by: uuid().references((): AnyPgColumn => users.id),
});

export const credentials = pgTable('credentials', {
  user_id: uuid()
    .primaryKey()
    .references(() => users.id),
  password_hash: text().notNull(),
  /** Set while the password is one that an admin gave. */
  temporary_until: instant(),
  /** That admin, who therefore knows it. */
  given_by: uuid().references(() => users.id),
  reset_code_hash: text(),
  reset_until: instant(),
  reset_tries: integer().notNull().default(0),
});

export const sessionState = pgEnum('session_state', [
  'needs_password',
  'open',
  'signed_out',
  'revoked',
]);
export type SessionState = (typeof sessionState.enumValues)[number];

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid()
      .notNull()
      .references(() => users.id),
    state: sessionState().notNull(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    refreshed_at: instant().notNull(),
    ended_at: instant(),
    push_token: text().unique(),
  },
  table => [index().on(table.user_id)],
);

export const attempts = pgTable('attempts', {
  /** A hash of what is being limited, which may be an e-mail or network address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
});

export const setupLinks = pgTable('setup_links', {
  token_hash: text().primaryKey(),
  expires_at: instant().notNull(),
});
