import { Clock } from '../platform/clock.ts';
import { Log } from '../platform/log.ts';
import { OperatorError, Settings } from '../platform/settings.ts';
import { serve } from './serve.ts';

try {
  if (process.argv[2] !== 'serve')
    throw new OperatorError('Usage: santun serve');
  const settings = new Settings(process.env);
  await serve({
    settings,
    clock: new Clock(),
    log: new Log(settings.logLevel),
  });
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exit(1);
}
