import type { enquiries as english } from '../en/enquiries.ts';

export const enquiries: typeof english = {
  notPhone: 'Masukkan nombor telefon, seperti 012-345 6789.',
  hasResident:
    'Penghuni sudah didaftarkan daripada pertanyaan ini, jadi peringkatnya tidak boleh diubah.',
};
