// Installs and builds whatever is missing or stale. It runs before any package
// is installed, so it can use Node's own modules only.
import { execSync } from 'node:child_process';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

// npm hands its flags down, and `install -g` or `pack --dry-run` must not change these steps.
const env = {
  ...process.env,
  npm_config_global: 'false',
  npm_config_dry_run: 'false',
};

function changedAt(path) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const children = readdirSync(path).map(name => changedAt(join(path, name)));
  return Math.max(stats.mtimeMs, ...children);
}

function refresh(output, inputs, command) {
  const stamp = join(output, '.prepared');
  if (inputs.every(input => changedAt(input) < changedAt(stamp))) return;
  // Standard output is left to the command that follows, such as `npm pack --json`.
  execSync(command, { env, stdio: ['ignore', process.stderr, 'inherit'] });
  writeFileSync(stamp, '');
}

refresh(
  'node_modules',
  ['package-lock.json'],
  'npm install --no-save --include=dev',
);

const sources = {
  domain: [],
  server: ['server/src'],
  app: ['app/App.tsx', 'app/src', 'app/web'],
};
for (const [workspace, own] of Object.entries(sources)) {
  refresh(
    join(workspace, 'dist'),
    ['package-lock.json', 'domain/src', ...own],
    `npm run build --workspace ${workspace}`,
  );
}
