import type { roster as english } from '../en/roster.ts';

export const roster: typeof english = {
  tooLong: 'Satu syif tidak boleh melebihi {{hours}} jam.',
  notStaff: 'Pilih kakitangan pusat ini.',
  overlap:
    '{{name}} sudah ada syif dari {{start_time}} hingga {{end_time}} pada {{day}}.',
  overlapElsewhere:
    'Kakitangan ini ada syif di pusat lain yang bertindih dengan syif ini pada {{day}}.',
  published: 'Syif anda untuk minggu {{day}} sudah sedia.',
  added: 'Anda ada syif baharu pada {{day}}, dari {{start}} hingga {{end}}.',
  changed:
    'Syif anda pada {{day}} telah diubah. Waktunya dari {{start}} hingga {{end}}.',
  removed:
    'Anda tidak lagi bertugas pada {{day}} dari {{start}} hingga {{end}}.',
  ward: '{{ward}}',
};
