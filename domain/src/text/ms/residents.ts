import type { residents as english } from '../en/residents.ts';

export const residents: typeof english = {
  notIdentityNumber: 'Masukkan nombor KP atau pasport, dalam huruf dan angka.',
  duplicateIc: '{{name}} sudah didaftarkan dengan nombor ini.',
  alreadyAdmitted: '{{name}} sudah didaftarkan daripada pertanyaan ini.',
  photoTooLarge: 'Gunakan gambar bersaiz {{max}} KB atau kurang.',
  alreadyAway: '{{name}} sudah direkodkan keluar sementara.',
  notAway: '{{name}} tidak direkodkan keluar sementara.',
  isInactive: '{{name}} tidak aktif. Masukkan semula dahulu.',
  beforeAdmission: 'Masa ini lebih awal daripada tarikh kemasukannya.',
  beforeLastReturn: 'Masa ini lebih awal daripada kepulangannya yang terakhir.',
  beforeDeparture: 'Masa ini lebih awal daripada masa keluarnya.',
  absencesOverlap: 'Masa ini bertindih dengan tempoh keluar yang lain.',
  reviewAfter: {
    hospital: '{{name}} sudah pulang dari hospital.',
    home_leave: '{{name}} sudah pulang dari bercuti di rumah.',
    readmission: '{{name}} telah dimasukkan semula.',
  },
};
