import type { printouts as english } from '../en/printouts.ts';

export const printouts: typeof english = {
  title: 'Cetakan',
  open: 'Cetak',
  ofCentre: 'Untuk wad atau pusat',
  ofResident: 'Untuk seorang penghuni',
  hints: {
    transfer_sheet: 'Alahan, ubat dan tanda vital, untuk kru ambulans',
    mar_chart: 'Setiap dos dalam sebulan, dengan parap dan sebab',
    rounds: 'Dos esok, dengan petak untuk ditandatangani',
    register: 'Siapa di sini, dengan bilik dan waris',
    whole_record: 'Semua yang direkodkan, termasuk pindaan',
    incident: 'Buka insiden, kemudian cetak bersama fotonya',
  },
  everyone: 'Seluruh pusat',
  withFormer: 'Sertakan bekas penghuni',
  make: 'Sediakan PDF',
  making: 'Menyediakan PDF',
  failed: 'PDF tidak dapat disediakan',
  audited: 'Setiap cetakan membawa nama anda dan dicatat dalam jejak audit.',
  offline: 'Cetakan disediakan di pelayan, jadi sambungan diperlukan.',
  print_one: 'Cetak {{count}} halaman',
  print_other: 'Cetak {{count}} halaman',
  printOrShare_one: 'Cetak atau kongsi {{count}} halaman',
  printOrShare_other: 'Cetak atau kongsi {{count}} halaman',
};
