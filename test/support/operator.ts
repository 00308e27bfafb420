import { rm } from 'node:fs/promises';
import { expect, onTestFinished } from 'vitest';
import {
  apiClient,
  emptyDatabase,
  ok,
  PASSWORD,
  residentFields,
} from '../../server/test/index.ts';

export const EMAIL = 'farid@example.com';

export async function newFolder() {
  const variables = await emptyDatabase();
  onTestFinished(() => rm(variables.DATA_DIR, { recursive: true }));
  return variables;
}

export async function managerAt(url: string, password = PASSWORD) {
  const { access_token } = await ok(
    apiClient(url).post('/auth/login', { email: EMAIL, password }),
  );
  const headers = { authorization: `Bearer ${access_token}` };
  const { memberships } = await ok(
    apiClient(url, async () => headers).get('/me'),
  );
  return apiClient(url, async () => ({
    ...headers,
    'x-centre-id': memberships[0].centre_id,
  }));
}

/** Follows the set-up link that a new server has printed, and admits one resident. */
export async function withResident(server) {
  await expect.poll(() => server.output.stdout).toMatch(/token=\S+\n$/);
  const token = server.output.stdout.trim().split('token=')[1];
  await ok(
    apiClient(server.url).post('/setup', {
      token,
      centre_name: 'Kenanga',
      state: 'SGR',
      full_name: 'Farid',
      email: EMAIL,
      password: PASSWORD,
    }),
  );
  // Every kind of line break, since a backup is read line by line.
  const resident = await ok(
    (await managerAt(server.url)).post(
      '/residents',
      residentFields({ allergies: 'a\nb\u2028c\u2029"陈"\\' }),
    ),
  );
  return { ...server, resident };
}

export const residentsAt = async (url: string, password?: string) =>
  (await ok((await managerAt(url, password)).get('/residents'))).items;
