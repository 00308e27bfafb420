// Builds, checks and compiles both release bundles, with no native toolchain.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const app = path.resolve(import.meta.dirname, '..');
const devFolder = path.resolve(app, '../dev') + path.sep;
const entry = process.argv[2] ?? 'index.js';

const HERMESC = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

// The libraries read this property; only the Babel plugin gives it a number.
const COMPILED_WORKLET = /\.__workletHash = \d{4,}/;

function packageDir(name, dependent) {
  const paths = [dependent];
  return path.dirname(require.resolve(`${name}/package.json`, { paths }));
}

const reactNative = packageDir('react-native', app);
const hermesCompiler = packageDir('hermes-compiler', reactNative);

function run(command, args) {
  execFileSync(command, args, {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function build(platform) {
  const folder = path.join(app, 'build', platform);
  const bundle = path.join(folder, 'index.bundle');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    path.join(reactNative, 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
    '--dev=false',
    // The Gradle and Xcode builds leave minifying to Hermes too.
    '--minify=false',
    // A cached transform could hide a change to the Babel configuration.
    '--reset-cache',
  ]);
  return bundle;
}

function findProblems(bundle) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const problems = sources
    .map(source => path.resolve(app, source))
    .filter(file => file.startsWith(devFolder))
    .map(file => `dev/${path.relative(devFolder, file)} is in the bundle.`);
  if (!COMPILED_WORKLET.test(readFileSync(bundle, 'utf8'))) {
    problems.push(
      'No worklet was compiled. babel.config.js needs react-native-worklets/plugin.',
    );
  }
  return problems;
}

function compile(bundle) {
  const bytecode = path.join(path.dirname(bundle), 'index.hbc');
  const hermesc = path.join(hermesCompiler, HERMESC[process.platform]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  return bytecode;
}

const size = file => `${(statSync(file).size / 1e6).toFixed(2)} MB`;

for (const platform of ['android', 'ios']) {
  const bundle = build(platform);
  const problems = findProblems(bundle);
  if (problems.length > 0) {
    for (const problem of problems) console.error(`${platform}: ${problem}`);
    process.exit(1);
  }
  const bytecode = compile(bundle);
  console.log(
    `${platform}: ${size(bundle)} of JavaScript, ${size(bytecode)} of bytecode`,
  );
}
