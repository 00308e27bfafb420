import { randomBytes } from 'node:crypto';
import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { ok, PDF, upload } from '../../server/test/index.ts';
import { santun, serve } from '../support/command.ts';
import {
  managerAt,
  newFolder,
  residentsAt,
  withResident,
} from '../support/operator.ts';

const refusal = (words: string) => ({
  code: 1,
  stderr: expect.stringContaining(words),
});

test('a backup of a running server restores only whole, and only into an empty database', async () => {
  const [source, target] = [await newFolder(), await newFolder()];
  const file = join(source.DATA_DIR, 'whole.santun');
  const server = await withResident(await serve(source));
  const backUp = () => santun(['backup', file], source).ended;
  expect(await backUp()).toMatchObject({ code: 0 });
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await backUp()).toMatchObject(refusal('exists already'));
  await server.stop();

  const whole = await readFile(file);
  async function restore(content) {
    await writeFile(file, content);
    return santun(['restore', file], target).ended;
  }
  const middle = whole.length >> 1;
  expect(await restore(whole.subarray(0, -4))).toMatchObject(
    refusal('cut off'),
  );
  expect(await restore(whole.with(middle, ~whole[middle]))).toMatchObject(
    refusal('damaged'),
  );
  expect(await restore(gzipSync('name,ward\n'))).toMatchObject(
    refusal('not a Santun backup'),
  );
  expect(await restore(whole)).toMatchObject({ code: 0 });
  expect(await restore(whole)).toMatchObject(refusal('never overwrites'));
  expect(await residentsAt((await serve(target)).url)).toEqual([
    server.resident,
  ]);
});

test('a backup that is interrupted, or whose server dies, says so and leaves no file', async () => {
  const variables = await newFolder();
  const drive = join(variables.DATA_DIR, 'drive');
  await mkdir(drive);
  const server = await withResident(await serve(variables));
  const scan = Buffer.concat([PDF, randomBytes(9e6)]);
  await ok(upload(await managerAt(server.url), scan));
  async function begin() {
    const backup = santun(['backup', join(drive, 'home.santun')], variables);
    await expect
      .poll(() => backup.output.stderr, { timeout: 90_000 })
      .toContain('Opening');
    await expect
      .poll(() => readdir(variables.DATA_DIR))
      .toContain('backup-in-progress');
    return backup;
  }

  expect(await (await begin()).stop('SIGINT')).toMatchObject(
    refusal('No backup was saved'),
  );
  expect(await residentsAt(server.url)).toEqual([server.resident]);

  await expect
    .poll(() => readdir(variables.DATA_DIR), { timeout: 90_000 })
    .not.toContain('backup-in-progress');
  const orphaned = await begin();
  await server.stop('SIGKILL');
  expect(await orphaned.ended).toMatchObject(refusal('The server stopped'));
  expect(await readdir(drive)).toEqual([]);
});

test('a backup from the wrong folder makes no empty database to save', async () => {
  const { DATA_DIR } = await newFolder();
  const elsewhere = { DATA_DIR: join(DATA_DIR, 'elsewhere') };
  expect(
    await santun(['backup', join(DATA_DIR, 'home.santun')], elsewhere).ended,
  ).toMatchObject(refusal('There is no database'));
  expect(await readdir(DATA_DIR)).toEqual(['database']);
});
