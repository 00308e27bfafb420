import type { leave as english } from '../en/leave.ts';

export const leave: typeof english = {
  types: {
    annual: 'Cuti tahunan',
    sick: 'Cuti sakit',
    hospitalisation: 'Cuti hospital',
    maternity: 'Cuti bersalin',
    paternity: 'Cuti paterniti',
    compassionate: 'Cuti ehsan',
    unpaid: 'Cuti tanpa gaji',
  },
  tooLong: 'Mohon {{max}} hari atau kurang pada satu masa.',
  inPast:
    'Cuti tidak boleh bermula pada tarikh yang sudah berlalu. Minta pentadbir merekodkannya sebagai ketidakhadiran.',
  absenceNotBegun:
    'Ketidakhadiran bermula hari ini atau lebih awal. Untuk hari mendatang, kakitangan perlu memohon cuti.',
  overlaps:
    'Tarikh ini bertindih dengan cuti dari {{from}} hingga {{to}} yang sedang menunggu atau telah diluluskan.',
  overlapsElsewhere:
    'Tarikh ini bertindih dengan cuti dari {{from}} hingga {{to}} yang sedang menunggu atau telah diluluskan di pusat lain.',
  otherYear: 'Gunakan tarikh dalam tahun {{year}}.',
};
