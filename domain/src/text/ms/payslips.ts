import type { payslips as english } from '../en/payslips.ts';

export const payslips: typeof english = {
  ready: 'Slip gaji anda untuk {{month}} sudah boleh dibuka.',
  corrected: 'Slip gaji anda untuk {{month}} telah diganti dengan yang baharu.',
  notStaff: 'Pilih kakitangan pusat ini.',
  alreadyPublished:
    'Slip gaji ini sudah diterbitkan. Tarik balik, kemudian muat naik untuk orang yang betul.',
  changed: 'Orang lain telah mengubah fail-fail ini. Semak semula.',
  tooManyWaiting: 'Terbitkan atau buang fail yang masih menunggu dahulu.',
  obstacles: {
    unassigned: 'Pilih pemilik fail ini, atau buang fail ini.',
    doubled: 'Ada dua fail untuk orang ini. Buang satu atau tukar pemiliknya.',
  },
};
