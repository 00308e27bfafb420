import type { notes as english } from '../en/notes.ts';

export const notes: typeof english = {
  add: 'Tambah nota',
  amend: 'Pinda nota',
  saved: 'Nota disimpan',
  forHandover: 'Untuk serah tugas',
  forHandoverHint: 'Syif seterusnya akan melihat nota ini.',
  type: 'Jenis',
  body: 'Nota',
  types: { clinical: 'Klinikal', doctor: 'Doktor', discharge: 'Discaj' },
  prompts: {
    clinical: 'Apa yang anda lihat, tindakan anda dan siapa yang dimaklumkan',
    doctor: 'Nama doktor, dapatan dan arahannya',
    discharge: 'Dari atau ke mana, keadaan, ubat dan rawatan susulan',
  },
  none: {
    all: 'Belum ada nota',
    clinical: 'Tiada nota klinikal',
    doctor: 'Tiada nota doktor',
    discharge: 'Tiada nota discaj',
  },
  noneHint: {
    clinical:
      'Penjaga dan jururawat mencatat pemerhatian dan tindakan mereka di sini.',
    doctor: 'Jururawat menambahnya selepas lawatan atau panggilan doktor.',
    discharge:
      'Jururawat menambahnya apabila penghuni keluar atau pulang dari hospital.',
  },
  writes: {
    record: 'Nota untuk {{name}}',
    amend: 'Pindaan nota untuk {{name}}',
    strike: 'Pembatalan nota untuk {{name}}',
  },
};
