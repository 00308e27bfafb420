import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Vault } from '../api/credentials.ts';

const service = 'my.santun.app.credentials';

// The keystore is slow on a cheap phone, and every request needs a token.
let remembered: string | null | undefined;

export const vault: Vault = {
  async read() {
    if (remembered !== undefined) return remembered;
    const stored = await getGenericPassword({ service });
    return (remembered ??= stored ? stored.password : null);
  },
  async write(secrets) {
    await setGenericPassword('santun', secrets, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    remembered = secrets;
  },
};
