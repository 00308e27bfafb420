import type { residents as english } from '../en/residents.ts';

export const residents: typeof english = {
  notIdentityNumber: 'Masukkan nombor KP atau pasport, dalam huruf dan angka.',
  duplicateIc: '{{name}} sudah didaftarkan dengan nombor ini.',
};
