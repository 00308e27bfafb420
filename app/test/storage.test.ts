import keychain from 'react-native-keychain';
import { Credentials } from '../src/api/credentials.ts';
import { cacheStorage } from '../src/device/storage.ts';
import { vault } from '../src/device/vault.ts';
import { clearCache, readCached, writeCached } from '../src/offline/cache.ts';
import { takeOverWardLists } from '../src/offline/wardLists.ts';

test('a keychain that has lost its key is emptied by the next sign-in, and no sooner', async () => {
  const read = jest
    .spyOn(keychain, 'getGenericPassword')
    .mockRejectedValue(new Error('Could not decrypt data'));
  const reset = jest.spyOn(keychain, 'resetGenericPassword');
  const credentials = new Credentials(vault);
  expect(await credentials.holders()).toEqual([]);
  await credentials.keepDeliveryTokensOf([]);
  expect(read).toHaveBeenCalledTimes(4);
  expect(reset).not.toHaveBeenCalled();

  const signIn = { user_id: 'siti', access_token: 'fresh' };
  await credentials.replaceSignIn(signIn);
  expect(reset).toHaveBeenCalledTimes(1);
  expect(await credentials.signInOf('siti')).toEqual(signIn);
});

describe('a large chart, which is not stored at every dose', () => {
  const [first, next] = ['siti', 'mei'].map(userId => ({
    userId,
    centreId: 'kenanga',
  }));
  const chartOf = caller => JSON.stringify([caller, '/mar']);
  const given = { value: ['given'], fetchedAt: '2027-03-01T00:10:06.000Z' };
  const storedAt = async () =>
    JSON.parse(await cacheStorage.getItem(chartOf(first)))?.fetchedAt;

  beforeEach(async () => {
    jest.useFakeTimers();
    await writeCached(chartOf(first), {
      value: Array(50_000).fill('due'),
      fetchedAt: '2027-03-01T00:10:05.000Z',
    });
    await writeCached(chartOf(first), given);
  });
  afterEach(async () => {
    await clearCache();
    jest.useRealTimers();
  });

  test('is stored a little later', async () => {
    expect(await storedAt()).not.toBe(given.fetchedAt);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await storedAt()).toBe(given.fetchedAt);
  });

  test('passes to the next person with its last doses', async () => {
    await takeOverWardLists(next);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await readCached(chartOf(next))).toEqual(given);
    expect(await readCached(chartOf(first))).toBeUndefined();
  });

  test('does not come back after a sign-out', async () => {
    await clearCache();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await readCached(chartOf(first))).toBeUndefined();
  });
});
