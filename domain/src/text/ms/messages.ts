import type { messages as english } from '../en/messages.ts';

export const messages: typeof english = {
  nameTaken: 'Nama ini sudah digunakan oleh saluran lain.',
  tooManyChannels:
    'Setiap pusat boleh mempunyai paling banyak {{max}} saluran.',
  generalKeepsName: 'Nama saluran umum tidak boleh ditukar.',
  tooFast: 'Terlalu banyak mesej sekali gus. Tunggu seminit dan cuba lagi.',
  notPlace: 'Berikan nombor atau id mesej, atau tarikh dan masa.',
};
