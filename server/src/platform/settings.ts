import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { choice, integer, record, text, validate } from '@santun/domain/core';
import { message, translate } from '@santun/domain/text';
import { pickBy } from 'es-toolkit';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const URL_SCHEMES = {
  DATABASE_URL: ['postgres:', 'postgresql:'],
  PUBLIC_URL: ['https:', 'http:'],
  SMTP_URL: ['smtps:', 'smtp:'],
  SENTRY_DSN: ['https:', 'http:'],
};

const address = (name: keyof typeof URL_SCHEMES): ReturnType<typeof text> =>
  text(2000).test(
    'address',
    message('core.notAddress', { scheme: `${URL_SCHEMES[name][0]}//` }),
    value =>
      !value || URL_SCHEMES[name].includes(URL.parse(value)?.protocol ?? ''),
  );

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const isProxyList = (list: string): boolean =>
  list
    .split(',')
    .map(entry => entry.trim())
    .every(
      entry =>
        NAMED_RANGES.includes(entry) || isIP(entry.replace(/\/[\d.]+$/, '')),
    );

const environmentSchema = record({
  PORT: integer(0, 65_535).required().default(3000),
  HOST: text(255).default('127.0.0.1'),
  DATA_DIR: text(4000).default('data'),
  DATABASE_URL: address('DATABASE_URL'),
  PUBLIC_URL: address('PUBLIC_URL'),
  SMTP_URL: address('SMTP_URL'),
  MAIL_FROM: text(320).default('Santun <santun@localhost>'),
  SENTRY_DSN: address('SENTRY_DSN'),
  PUSH_SENDER: text(4000),
  TRUSTED_PROXIES: text(2000)
    .default('loopback')
    .test('proxies', message('core.notIpAddresses'), isProxyList),
  DRAIN_SECONDS: integer(0, 300),
  LOG_LEVEL: choice(LOG_LEVELS).default('info'),
});

/** A fault that the operator can mend, told without a stack trace. */
export class OperatorError extends Error {}

export class Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseUrl?: string;
  readonly publicUrl?: string;
  readonly smtpUrl?: string;
  readonly mailFrom: string;
  readonly sentryDsn?: string;
  readonly pushSenderPath?: string;
  readonly trustedProxies: string;
  readonly drainSeconds: number;
  readonly logLevel: string;

  constructor(environment: NodeJS.ProcessEnv) {
    const result = validate(
      environmentSchema,
      pickBy({ ...environment }, Boolean),
    );
    if (!result.ok) {
      const faults = Object.entries(result.problems).map(
        ([name, problem]) => `${name}: ${translate(problem, 'en')}`,
      );
      throw new OperatorError(faults.join('\n'));
    }
    const { value } = result;
    this.port = value.PORT;
    this.host = value.HOST;
    this.dataDir = resolve(value.DATA_DIR);
    this.databaseUrl = value.DATABASE_URL;
    // An address copied from a browser ends in the app's own path.
    this.publicUrl = value.PUBLIC_URL?.replace(/(?<!\/)(\/app)?\/*$/, '');
    this.smtpUrl = value.SMTP_URL;
    this.mailFrom = value.MAIL_FROM;
    this.sentryDsn = value.SENTRY_DSN;
    this.pushSenderPath = value.PUSH_SENDER;
    this.trustedProxies = value.TRUSTED_PROXIES;
    // The embedded database has one server, so no balancer needs time to turn elsewhere.
    this.drainSeconds = value.DRAIN_SECONDS ?? (this.databaseUrl ? 2 : 0);
    this.logLevel = value.LOG_LEVEL;
  }
}
