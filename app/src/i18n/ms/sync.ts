import type { sync as english } from '../en/sync.ts';

export const sync: typeof english = {
  offline: 'Luar talian',
  connecting: 'Sedang menyambung. Senarai mungkin tidak terkini',
  waiting_one: '1 rekod menunggu',
  waiting_other: '{{count}} rekod menunggu',
  rejected_one: '1 rekod perlukan perhatian anda',
  rejected_other: '{{count}} rekod perlukan perhatian anda',
  unsent: 'Rekod belum dihantar',
  offlineHint:
    'Teruskan merekod. Rekod penjagaan dan kehadiran kekal dalam peranti ini dan dihantar mengikut turutan apabila sambungan pulih. Perubahan lain memerlukan sambungan.',
  waitingHint: 'Rekod ini dicuba semula secara automatik.',
  needsSignIn:
    'Rekod ini dihantar apabila {{name}} log masuk pada peranti ini. Jika tidak dapat, jururawat boleh membuangnya dan merekodkannya semula.',
  elsewhere_one:
    'Peranti ini juga menyimpan 1 rekod pusat lain yang belum dihantar.',
  elsewhere_other:
    'Peranti ini juga menyimpan {{count}} rekod pusat lain yang belum dihantar.',
  sendNow: 'Hantar sekarang',
  fix: 'Betulkan',
  keptBeside:
    'Laporan ini disimpan dalam sejarah dos itu. Jangan rekodkannya semula.',
  understood: 'Faham',
  allSent: 'Semuanya telah dihantar',
  allSentHint:
    'Rekod yang dibuat di luar talian menunggu di sini sehingga diterima pelayan.',
  discardTitle: 'Buang rekod ini?',
  discardHint: 'Ia dipadam daripada peranti ini dan tidak dapat dikembalikan.',
  toReview: 'Rekod untuk disemak',
  toReviewHint:
    'Rekod ini sampai ke pelayan selepas akses pencatatnya ditamatkan atau diubah. Jika diterima, ia masuk ke rekod penghuni atas nama pencatatnya.',
  noneToReview: 'Tiada apa untuk disemak',
  noneToReviewHint:
    'Rekod yang tiba selepas akses pencatatnya ditamatkan atau diubah menunggu jururawat di sini.',
  accept: 'Terima',
  accepted: 'Dimasukkan ke rekod penghuni',
  decline: 'Tolak',
  declineTitle: 'Tolak rekod ini',
  reason: 'Sebab',
};
