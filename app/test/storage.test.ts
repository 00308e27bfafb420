import keychain from 'react-native-keychain';
import { Credentials } from '../src/api/credentials.ts';
import { vault } from '../src/device/vault.ts';
import {
  clearCache,
  readCached,
  supersedeCached,
  writeCached,
} from '../src/offline/cache.ts';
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

test("the next person gets a large home's last minute of doses, which was not yet stored", async () => {
  const [first, next] = ['siti', 'mei'].map(userId => ({
    userId,
    centreId: 'kenanga',
  }));
  const chartOf = caller => JSON.stringify([caller, '/mar']);
  const given = { value: ['given'], fetchedAt: '2027-03-01T00:10:40.000Z' };
  await writeCached(chartOf(first), {
    value: ['due'],
    fetchedAt: '2027-03-01T00:10:05.000Z',
  });
  supersedeCached(chartOf(first), given);

  await takeOverWardLists(next);
  expect(await readCached(chartOf(next))).toEqual(given);
  expect(await readCached(chartOf(first))).toBeUndefined();

  supersedeCached(chartOf(next), given);
  await clearCache();
  expect(await readCached(chartOf(next))).toBeUndefined();
});
