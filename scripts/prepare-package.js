// npm's `prepare` step, the only one that runs both for `npm pack` and for an
// install from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

const { env } = process;
const checkout = dirname(import.meta.dirname);

/**
 * To prepare a git URL, npm runs `npm install` in a throwaway clone. That
 * inherits `-g`, so it puts a link to the clone where the package is about to
 * be unpacked, and the command would vanish with the clone.
 */
function removeGlobalLink() {
  const place = join(
    env.npm_config_global_prefix,
    process.platform === 'win32' ? '' : 'lib',
    'node_modules',
    env.npm_package_name,
  );
  if (!existsSync(place) || realpathSync(place) !== checkout) return;
  unlinkSync(place);
  mkdirSync(place);
}

const isInstallingHere =
  ['ci', 'install'].includes(env.npm_command) &&
  realpathSync(env.npm_config_local_prefix) === checkout;
const isGlobal = env.npm_config_global === 'true';

if (isInstallingHere && checkout.startsWith(realpathSync(env.npm_config_cache)))
  removeGlobalLink();
// npm also runs this step after `npm ci`, which is to build nothing.
else if (isGlobal || !isInstallingHere) await import('./prepare.js');
