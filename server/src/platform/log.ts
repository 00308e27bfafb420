import { pino, type DestinationStream, type Logger } from 'pino';

type Facts = Record<string, string | number | undefined>;

/**
 * An error's message may quote a query's parameters or a mail address, so only
 * its kind, its code and where it was thrown are kept.
 */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());
  return {
    kind: error.constructor.name,
    code,
    constraint,
    frames,
    cause: error.cause ? describe(error.cause) : undefined,
  };
}

/** JSON lines that hold no personal data. */
export class Log {
  private readonly lines: Logger;

  constructor(level: string, destination: DestinationStream = process.stderr) {
    this.lines = pino({ level, base: null }, destination);
  }

  debug(event: string, facts: Facts): void {
    this.lines.debug(facts, event);
  }

  info(event: string, facts: Facts): void {
    this.lines.info(facts, event);
  }

  error(event: string, error: unknown, facts?: Facts): void {
    this.lines.error({ ...facts, error: describe(error) }, event);
  }
}
