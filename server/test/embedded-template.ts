import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EmbeddedDriver } from '../src/platform/database/embedded-driver.ts';

/** Creating an embedded database takes seconds, so each test server copies this one. */
export default async function setup(project) {
  const folder = await mkdtemp(join(tmpdir(), 'santun-template-'));
  await (await EmbeddedDriver.open(folder)).close();
  project.provide('embeddedTemplate', folder);
  return () => rm(folder, { recursive: true });
}
