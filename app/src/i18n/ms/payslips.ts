import type { payslips as english } from '../en/payslips.ts';

export const payslips: typeof english = {
  title: 'Slip gaji',
  payslip: 'Slip gaji',
  issued: 'Dikeluarkan: {{when}}',
  none: 'Belum ada slip gaji',
  noneHint: 'Anda akan dimaklumkan apabila pejabat menerbitkannya.',
  staffTitle: 'Slip gaji kakitangan',
  upload: 'Muat naik slip gaji',
  uploadMore: 'Tambah',
  uploadFor: 'Muat naik slip gaji untuk {{name}}',
  uploadHint:
    'Pilih semua PDF bulan ini sekali gus. Setiap fail dipadankan melalui nombor kakitangan atau nama penuh pada nama fail, dan anda menyemaknya sebelum kakitangan melihatnya.',
  uploading: 'Memuat naik {{number}} daripada {{total}}',
  rejected_one: 'Satu fail tidak dimuat naik',
  rejected_other: '{{count}} fail tidak dimuat naik',
  unclear_one:
    'Satu fail belum boleh diterbitkan. Ketik fail itu untuk memilih pemiliknya atau membuangnya.',
  unclear_other:
    '{{count}} fail belum boleh diterbitkan. Ketik fail itu untuk memilih pemiliknya atau membuangnya.',
  checkHint:
    'Pastikan setiap fail dipadankan dengan orang yang betul. Kakitangan tidak melihatnya sehingga anda menerbitkannya.',
  standings: {
    unmatched: 'Tiada padanan',
    ambiguous: 'Sepadan dengan beberapa orang',
    former: 'Untuk bekas kakitangan',
    doubled: 'Dua fail untuk orang ini',
    replacing: 'Menggantikan yang diterbitkan',
    ready: 'Sedia diterbitkan',
    missing: 'Belum ada slip gaji',
    published: 'Diterbitkan',
  },
  anotherMonth: 'Nama fail menyebut bulan lain',
  whose: 'Slip gaji siapa ini?',
  open: 'Buka PDF',
  replace: 'Ganti dengan fail lain',
  publish: 'Terbitkan',
  publishTotal: 'Terbitkan {{total}}',
  publishQuestion_one: 'Terbitkan satu slip gaji untuk {{month}}?',
  publishQuestion_other: 'Terbitkan {{count}} slip gaji untuk {{month}}?',
  publishHint:
    'Setiap orang akan dimaklumkan, dan hanya boleh membuka slip gajinya sendiri.',
  replaceHint_one:
    'Satu slip gaji yang sudah diterbitkan akan diganti, dan failnya dipadamkan. Setiap orang akan dimaklumkan.',
  replaceHint_other:
    '{{count}} slip gaji yang sudah diterbitkan akan diganti, dan failnya dipadamkan. Setiap orang akan dimaklumkan.',
  removal: {
    action: 'Buang',
    question: 'Buang fail ini?',
    hint: 'Fail ini belum diterbitkan. Anda boleh memuat naiknya semula.',
  },
  withdrawal: {
    action: 'Tarik balik',
    question: 'Tarik balik slip gaji ini?',
    hint: 'Slip ini hilang daripada senarainya serta-merta dan failnya dipadamkan. Dia mungkin sudah membukanya.',
  },
};
