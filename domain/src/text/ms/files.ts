import type { files as english } from '../en/files.ts';

export const files: typeof english = {
  missing:
    'Hantar satu fail sebagai data borang multipart, dalam medan bernama "file".',
  empty: 'Fail ini kosong.',
  tooLarge: 'Fail ini melebihi {{max}} MB.',
  unsupported: 'Gunakan PDF, atau gambar JPEG, PNG atau WebP.',
  heic: 'Gambar HEIC tidak dapat dibuka pada sesetengah peranti. Simpan sebagai JPEG dahulu.',
  tooManyWaiting:
    'Terlalu banyak fail anda dimuat naik tanpa dilampirkan. Cuba lagi esok.',
  stillUploading: 'Tunggu sehingga fail selesai dimuat naik.',
  notAvailable: 'Fail ini tidak lagi tersedia. Pilih semula.',
  needs: {
    photo: 'Fail ini mestilah gambar.',
    pdf: 'Fail ini mestilah PDF.',
  },
  viewer: {
    title: 'Dokumen',
    loading: 'Sedang dibuka…',
    failed: 'Fail ini tidak dapat dibuka. Kembali dan buka semula.',
    damaged:
      'Fail ini rosak. Minta salinan baharu daripada orang yang memuat naiknya.',
    locked: 'PDF ini dilindungi kata laluan.',
    password: 'Kata laluan',
    wrongPassword: 'Kata laluan itu tidak betul.',
    open: 'Buka',
  },
};
