import { createRequire } from 'node:module';
import { Clock } from '../platform/clock.ts';
import { Log } from '../platform/log.ts';
import type { Surroundings } from '../platform/platform.module.ts';
import { OperatorError, Settings } from '../platform/settings.ts';
import { isForOperator } from './operations.ts';
import { serve } from './serve.ts';
import { backup, password, restore } from './upkeep.ts';

interface Command {
  name: string;
  operand?: string;
  summary: string;
  run: (surroundings: Surroundings, operand: string) => Promise<void>;
}

const COMMANDS: Command[] = [
  { name: 'serve', summary: 'Serve the API and the app', run: serve },
  {
    name: 'password',
    operand: 'EMAIL',
    summary: "Set an account's password, read from standard input",
    run: password,
  },
  {
    name: 'backup',
    operand: 'FILE',
    summary: 'Save everything to a new file',
    run: backup,
  },
  {
    name: 'restore',
    operand: 'FILE',
    summary: 'Fill an empty database from a backup',
    run: restore,
  },
];

const { version } = createRequire(import.meta.url)('../../../package.json') as {
  version: string;
};

const USAGE = [
  'Usage:',
  ...COMMANDS.map(
    ({ name, operand = '', summary }) =>
      `  santun ${name} ${operand}`.padEnd(26) + summary,
  ),
].join('\n');

async function main([name, ...operands]: string[]): Promise<void> {
  if (name === 'help' || [name, ...operands].includes('--help'))
    return console.log(USAGE);
  if (name === '--version') return console.log(version);
  const command = COMMANDS.find(candidate => candidate.name === name);
  if (!command || operands.length !== (command.operand ? 1 : 0))
    throw new OperatorError(USAGE);
  const settings = new Settings(process.env);
  await command.run(
    { settings, clock: new Clock(), log: new Log(settings.logLevel) },
    operands[0] ?? '',
  );
}

// Node's own report would print the error's message, which may quote stored data.
process.on('uncaughtException', error => {
  if (isForOperator(error)) console.error(error.message);
  else new Log('error').error('stopped by a fault', error);
  process.exit(1);
});

await main(process.argv.slice(2));
