import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

// Optimising the embedded database's WebAssembly would be most of a short run's work.
const SHORT_LIVED = ['--no-wasm-tier-up', '--no-wasm-dynamic-tiering'];

const BUILT = [process.execPath, ...SHORT_LIVED, 'server/bin/santun.js'];

/** Runs the built `santun` command as an operator would. */
export function santun(
  args: string[],
  variables,
  input = '',
  [node, ...program] = BUILT,
) {
  const child = spawn(node, [...program, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...variables },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  child.stdin.end(input);
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  onTestFinished(() => stop('SIGKILL'));
  return { output, ended, stop };
}

/** `santun serve` in a process of its own, once it has printed its address. */
export async function serve(variables, program = BUILT) {
  const server = santun(['serve'], variables, '', program);
  await expect
    .poll(() => server.output.stdout + server.output.stderr, {
      timeout: 90_000,
    })
    .toContain('running at');
  return { ...server, url: /at (\S+)\/app\//.exec(server.output.stdout)[1] };
}

/** The same, with a clock that runs on from this instant. */
export function serveAt(now: string, variables) {
  return serve(
    { ...variables, CLOCK_OFFSET_MS: Date.parse(now) - Date.now() },
    [process.execPath, ...SHORT_LIVED, 'bench/servers/santun.js'],
  );
}
