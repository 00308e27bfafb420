import type { files as english } from '../en/files.ts';

export const files: typeof english = {
  sources: {
    camera: 'Ambil gambar',
    library: 'Pilih gambar',
    file: 'Pilih fail',
  },
  refused:
    'Santun tidak dapat menggunakan kamera atau galeri telefon ini. Sila pilih fail.',
  uploading: 'Memuat naik',
  attached: { photo: 'Gambar dilampirkan', pdf: 'PDF dilampirkan' },
  download: 'Simpan salinan',
  remove: 'Buang fail',
};
