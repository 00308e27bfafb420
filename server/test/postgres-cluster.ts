import { startPostgres } from '../../test/support/postgres.ts';

export default async function setup(project) {
  const { url, stop } = await startPostgres(['fsync=off']);
  project.provide('postgresUrl', url);
  return stop;
}
