import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addMinutes, DEFAULT_TIMEZONE, instantAt } from '@santun/domain/time';
import pg from 'pg';
import { afterAll, afterEach, expect, inject, onTestFinished } from 'vitest';
import { secretsIn, startCrashCatcher } from '../../test/support/privacy.ts';
import { Database } from '../src/platform/database/database.ts';
import { Jobs } from '../src/platform/jobs.ts';
import { Log } from '../src/platform/log.ts';
import { Settings } from '../src/platform/settings.ts';
import { residents } from '../src/residents/residents.tables.ts';
import { createServer } from '../src/server.ts';
import { apiClient } from './api.ts';

/** The instant of a Malaysian wall-clock time, written `2027-03-01 08:00`. */
export function at(wallClock: string) {
  const [day, time] = wallClock.split(' ');
  return instantAt(day, time, DEFAULT_TIMEZONE);
}

/** Stands still until it is moved. It starts on a Monday morning. */
class TestClock {
  private instant = at('2027-03-01 07:00');
  now = () => this.instant;
  set = (wallClock: string) => (this.instant = at(wallClock));
  advance = (minutes: number) =>
    (this.instant = addMinutes(this.instant, minutes));
}

/** Settings for a new, empty database of the running suite's kind. */
export async function emptyDatabase() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'santun-test-'));
  const clusterUrl = inject('postgresUrl');
  if (!clusterUrl) {
    await cp(inject('embeddedTemplate'), DATA_DIR, { recursive: true });
    return { DATA_DIR };
  }
  const name = randomUUID();
  const cluster = new pg.Client(clusterUrl);
  await cluster.connect();
  await cluster.query(`CREATE DATABASE "${name}"`);
  await cluster.end();
  return { DATA_DIR, DATABASE_URL: new URL(name, clusterUrl).href };
}

/** The real server on its own database, for one test file. Await it at the top of the file. */
export async function startServer(environment = {}, browserBuild?: string) {
  const isJourney = inject('isJourney');
  const crashReports: string[] = [];
  const variables = {
    ...(await emptyDatabase()),
    ...(isJourney && (await startCrashCatcher(crashReports))),
    LOG_LEVEL: 'debug',
    ...environment,
  };
  const clock = new TestClock();
  const logLines: string[] = [];
  const pushes = [];
  let expectsFaults = false;
  const write = (line: string) => {
    logLines.push(line);
    if (JSON.parse(line).error && !expectsFaults) console.error(line);
  };
  const surroundings = {
    settings: new Settings(variables),
    clock,
    log: new Log('debug', { write }),
    pushSender: { send: async push => void pushes.push(push) },
  };
  async function listen(port: number) {
    const started = await createServer(surroundings, browserBuild);
    await started.listen(port, '127.0.0.1');
    return started;
  }
  async function close() {
    if (!app.getHttpServer().listening) return;
    const closing = app.close();
    app.getHttpServer().closeAllConnections();
    await closing;
  }

  let app = await listen(0);
  const url = await app.getUrl();
  afterAll(async () => {
    await close();
    await rm(variables.DATA_DIR, { recursive: true, force: true });
  });
  if (isJourney)
    afterEach(async () => {
      const everyone = await app
        .get(Database)
        .driver.withOwner(({ db }) => db.select().from(residents));
      expect(secretsIn(logLines.join(), everyone), 'in the log').toEqual([]);
      expect(
        secretsIn(crashReports.join(), everyone),
        'in crash reports',
      ).toEqual([]);
    });
  return {
    url,
    variables,
    clock,
    logLines,
    crashReports,
    pushes,
    anonymous: apiClient(url),
    get: <Service>(service: abstract new (...args) => Service): Service =>
      app.get(service),
    asSystem: (centreId: string, work) =>
      app.get(Database).asSystem(centreId, work),
    /** Runs the timed jobs that the clock has made due. */
    runJobs: () => app.get(Jobs).runDue(),
    /** Keeps the faults that this test causes out of the run's output. */
    expectFaults() {
      expectsFaults = true;
      onTestFinished(() => void (expectsFaults = false));
    },
    stop: close,
    async restart() {
      await close();
      app = await listen(Number(new URL(url).port));
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
