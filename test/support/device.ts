import { AxiosError, getAdapter } from 'axios';
import { onTestFinished } from 'vitest';
import { ApiClient } from '../../app/src/api/ApiClient.ts';
import { Credentials } from '../../app/src/api/credentials.ts';
import { CorrectedClock } from '../../app/src/offline/CorrectedClock.ts';
import { WriteQueue } from '../../app/src/offline/WriteQueue.ts';
import { PASSWORD } from '../../server/test/index.ts';

type Fate = 'delivered' | 'request lost' | 'reply lost' | 'portal';

const http = getAdapter('http');

/**
 * The app's real client and queue with no screens, on storage that outlives a
 * restart and a network whose every request meets the fate that the test gives it.
 */
export function simulatedPhone(
  serverUrl: string,
  stored = { disk: {}, keychain: null },
) {
  const disk = new Map<string, string>(Object.entries(stored.disk));
  let { keychain } = stored;
  let runs = 0;

  function launch() {
    const run = ++runs;
    // A killed app's unfinished work must touch neither storage nor the network again.
    const whileAlive =
      work =>
      async (...inputs) => {
        if (run !== runs) await new Promise(() => {});
        return work(...inputs);
      };
    const clock = new CorrectedClock();
    const credentials = new Credentials({
      read: whileAlive(() => keychain),
      write: whileAlive(secrets => (keychain = secrets)),
    });
    const client = new ApiClient(credentials, clock);
    const storage = {
      getAllKeys: whileAlive(() => [...disk.keys()].sort()),
      getMany: whileAlive(keys =>
        Object.fromEntries(keys.map(key => [key, disk.get(key)])),
      ),
      setItem: whileAlive((key, value) => disk.set(key, value)),
      setMany: whileAlive(entries =>
        Object.entries(entries).forEach(entry => disk.set(...entry)),
      ),
      removeMany: whileAlive(keys => keys.forEach(key => disk.delete(key))),
    };
    client.configure(serverUrl, 'en');
    client.http.defaults.adapter = whileAlive(async config => {
      const fate = phone.fateOf(config);
      phone.requests.push(config.url);
      if (fate === 'portal')
        return {
          status: 200,
          headers: {},
          data: '<h1>Guest Wi-Fi</h1>',
          config,
        };
      const response =
        fate !== 'request lost' && (await http({ ...config, proxy: false }));
      if (fate !== 'delivered') throw new AxiosError(fate);
      return response;
    });
    return {
      clock,
      credentials,
      client,
      queue: new WriteQueue(storage, client, clock),
    };
  }

  const phone = {
    ...launch(),
    disk,
    stored: () => ({ keychain, disk: Object.fromEntries(disk) }),
    requests: [] as string[],
    fateOf: (() => 'delivered') as (config) => Fate,
    async restart() {
      const { offsetMs } = phone.clock;
      phone.queue.stop();
      Object.assign(phone, launch());
      phone.clock.offsetMs = offsetMs;
      await phone.queue.load();
    },
    async signIn({ email }) {
      const tokens = await phone.client.request({
        method: 'POST',
        url: '/auth/login',
        data: { email, password: PASSWORD },
      });
      await phone.credentials.replaceSignIn(tokens);
    },
  };
  onTestFinished(() => {
    runs++;
    phone.queue.stop();
  });
  return phone;
}
