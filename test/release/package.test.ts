import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import { version } from '../../package.json';
import { apiClient, ok, PASSWORD } from '../../server/test/index.ts';
import { santun, serve } from '../support/command.ts';
import { managerAt, withResident } from '../support/operator.ts';

const NODES = [process.execPath, process.env.OTHER_NODE].filter(Boolean);
const DEV_ONLY = new RegExp(
  `${SAMPLE_PASSWORD}|${PASSWORD}|@santun\\.test|fake-?push|MailCatcher`,
  'i',
);
const LIST = `name,ic_no,dob,gender,ward,floor,room,status,care_status
Lim Ah Moi,380512-10-5002,1938-05-12,female,Ward A,1,102,active,assisted`;

const folder = await mkdtemp(join(tmpdir(), 'santun-package-'));
afterAll(() => rm(folder, { recursive: true, force: true }), 120_000);

const run = promisify(execFile);

async function checkContents(root: string, modules: string) {
  const own = (await readdir(root, { recursive: true })).filter(
    path => !/^node_modules\/(?!@santun)/.test(path),
  );
  expect(own.filter(path => /^dev\b|[./]test[./]/.test(path))).toEqual([]);
  for (const path of own.filter(path => /\.(js|json|html|sql)$/.test(path)))
    expect(DEV_ONLY.test(await readFile(join(root, path), 'utf8')), path).toBe(
      false,
    );
  expect(
    (await readdir(modules)).filter(name =>
      /react|metro|hermes|^vite|^typescript$/.test(name),
    ),
  ).toEqual([]);
}

async function useAsAHome(program: string[]) {
  const variables = { DATA_DIR: await mkdtemp(join(folder, 'data-')) };
  const { url, resident, stop } = await withResident(
    await serve(variables, program),
  );
  const get = (path: string) => ok(apiClient(url).get(path));
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(await get('/'));
  for (const path of [script, '/files/viewer/page/viewer.js']) await get(path);

  const manager = await managerAt(url);
  const sheet = { kind: 'transfer_sheet', resident_id: resident.id };
  const printout = await ok(manager.post('/printouts', sheet));
  expect(await get(printout.url)).toMatch(/^%PDF/);

  const form = new FormData();
  form.append('file', new Blob([LIST]), 'residents.csv');
  await ok(manager.post('/imports/residents', form));
  expect((await ok(manager.get('/residents'))).items).toHaveLength(2);

  const backup = ['backup', join(variables.DATA_DIR, 'home.santun')];
  expect(await santun(backup, variables, '', program).ended).toMatchObject({
    code: 0,
  });
  expect(await stop()).toMatchObject({ code: 0 });
}

async function checkInstall(modules: string, bin: string) {
  await checkContents(join(modules, 'santun'), modules);
  for (const node of NODES) await useAsAHome([node, join(bin, 'santun')]);
}

test('the packed package serves a home, and holds nothing from development', async () => {
  const prefix = join(folder, 'local');
  await run('npm', ['pack', '--pack-destination', folder]);
  const tarball = join(folder, `santun-${version}.tgz`);
  await run('npm', ['install', '--prefix', prefix, tarball]);
  await checkInstall(
    join(prefix, 'node_modules'),
    join(prefix, 'node_modules/.bin'),
  );
});

test('so does a global install from the git URL', async () => {
  const prefix = join(folder, 'global');
  const source = `git+file://${process.cwd()}`;
  await run('npm', ['install', '-g', '--prefix', prefix, source], {
    cwd: folder,
  });
  await checkInstall(join(prefix, 'lib/node_modules'), join(prefix, 'bin'));
});
