import getPort, { portNumbers } from 'get-port';

const FIRST = 12_000;
const BLOCKS = 2000;
const BLOCK_SIZE = 10;

/**
 * A port that stays free while nothing listens on it: below those that the
 * system hands out, and in a block that other test processes do not try.
 */
export function reservedPort(): Promise<number> {
  const first = FIRST + (process.pid % BLOCKS) * BLOCK_SIZE;
  return getPort({ port: portNumbers(first, first + BLOCK_SIZE - 1) });
}
