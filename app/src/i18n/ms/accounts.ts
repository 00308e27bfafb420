import type { accounts as english } from '../en/accounts.ts';

export const accounts: typeof english = {
  welcome: 'Selamat datang ke Santun',
  signInHint: 'Log masuk dengan akaun kakitangan anda',
  email: 'E-mel',
  password: 'Kata laluan',
  signIn: 'Log masuk',
  chooseCentre: 'Pilih pusat',
  chooseCentreHint: 'Anda boleh menukarnya kemudian di bahagian atas skrin.',
};
