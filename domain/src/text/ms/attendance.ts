import type { attendance as english } from '../en/attendance.ts';

export const attendance: typeof english = {
  alreadyIn: 'Anda sudah daftar masuk. Daftar keluar dahulu.',
  inElsewhere:
    'Anda sudah daftar masuk di {{centre}}. Daftar keluar di sana dahulu.',
  notIn: 'Anda belum daftar masuk.',
  outBeforeIn: 'Waktu keluar tidak boleh lebih awal daripada waktu masuk.',
  tooLong: 'Satu rekod tidak boleh melebihi {{hours}} jam.',
  overlap:
    'Ini bertindih dengan rekod kehadiran lain, di sini atau di pusat lain.',
  anotherOpen:
    'Kakitangan ini ada rekod lain yang masih terbuka, di sini atau di pusat lain.',
  columns: {
    staffNo: 'No. kakitangan',
    name: 'Nama',
    rosteredShifts: 'Syif dijadualkan',
    rosteredHours: 'Jam dijadualkan',
    workedDays: 'Hari bekerja',
    workedHours: 'Jam bekerja',
    holidayHours: 'Termasuk pada cuti umum',
    lateCount: 'Kali lewat',
    lateMinutes: 'Minit lewat',
    missedShifts: 'Syif tidak hadir',
    toFix: 'Rekod perlu dibetulkan',
    leave: '{{type}} (hari)',
    pendingLeave: 'Cuti belum diputuskan (hari)',
    claims: 'Tuntutan diluluskan (RM)',
  },
};
