import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER } from '../src/platform/database/driver.ts';
import { EmbeddedDriver } from '../src/platform/database/embedded-driver.ts';

/** Creating an embedded database takes seconds, so each test server copies this one. */
export default async function setup(project) {
  const folder = await mkdtemp(join(tmpdir(), 'santun-template-'));
  const driver = await EmbeddedDriver.open(folder);
  await driver.migrate(MIGRATIONS_FOLDER);
  await driver.close();
  project.provide('embeddedTemplate', folder);
  return () => rm(folder, { recursive: true });
}
