import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Db = PgDatabase<PgQueryResultHKT>;

export const MIGRATIONS_FOLDER = fileURLToPath(
  new URL('../../../migrations', import.meta.url),
);

/** Run on every connection before it serves anything. */
export const RESTRICT_CONNECTION = `
  SET ROLE santun_app;
  SET TIME ZONE 'UTC';
  SET DateStyle = 'ISO';
  SET random_page_cost = 1.1;
  SET jit = off`;

/** The database cannot serve for now. Work that had reached its commit may have been kept. */
export class DatabaseUnavailable extends Error {}

export interface Connection {
  /** The same object for the connection's whole life. */
  db: Db;
  /** Runs statements without parameters, in order with the queries on `db`. */
  run: (statements: string) => Promise<unknown>;
}

export interface Listener {
  onPayload: (payload: string) => void;
  /** Notifications may have been missed. */
  onGap: () => void;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Driver {
  withConnection<Result>(
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result>;
  /** A connection that row security does not bind, for backups and upkeep. Never for a request. */
  withOwner<Result>(
    work: (connection: Connection) => Promise<Result>,
  ): Promise<Result>;
  migrate(migrationsFolder: string): Promise<void>;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Upkeep that the database does not do by itself. */
  maintain?(): Promise<void>;
  close(): Promise<void>;
}
