import type { Vault } from '../api/credentials.ts';

const KEY = 'santun.credentials';

// A browser has no keychain. This is read afresh each time, as another tab may have rotated the tokens.
export const vault: Vault = {
  read: () => Promise.resolve(localStorage.getItem(KEY)),
  write: secrets => Promise.resolve(localStorage.setItem(KEY, secrets)),
};
