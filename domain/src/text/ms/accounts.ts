import type { accounts as english } from '../en/accounts.ts';

export const accounts: typeof english = {
  wrongCredentials: 'E-mel atau kata laluan salah.',
  wrongPassword: 'Ini bukan kata laluan semasa anda.',
  samePassword: 'Pilih kata laluan yang lain daripada yang semasa.',
  setupLinkInvalid:
    'Pautan persediaan ini telah tamat tempoh atau sudah digunakan. Mulakan semula pelayan untuk pautan baharu.',
};
