import type { incidents as english } from '../en/incidents.ts';

export const incidents: typeof english = {
  title: 'Insiden',
  one: 'Insiden',
  report: 'Lapor insiden',
  amend: 'Pinda laporan',
  send: 'Hantar laporan',
  steps: {
    kind: 'Apa yang berlaku',
    where: 'Tempat dan masa',
    details: 'Butiran',
    response: 'Tindakan',
  },
  kindHints: {
    fall: 'Atau ditemui di lantai',
    wound: 'Koyak, lebam atau kudis',
    medication_error: 'Salah ubat, dos atau masa',
    other: 'Perkara lain, kepada sesiapa',
  },
  helpFirst: 'Jika ada yang cedera, bantu mereka dan panggil jururawat dahulu.',
  noResident: 'Tiada penghuni terlibat',
  descriptionPrompt:
    'Apa yang dilihat atau diberitahu, dan sebarang kecederaan',
  actionNote: 'Tindakan lain',
  toldName: '{{party}}: nama',
  toldAt: '{{party}}: dimaklumkan pada',
  nobodyTold: 'Belum ada',
  alertsNurses: 'Jururawat bertugas akan menerima amaran apabila ini dihantar.',
  photo: 'Foto {{number}}',
  removePhoto: 'Buang foto {{number}}',
  photosHint: 'Foto dihantar selepas laporan, dan tidak melambatkannya.',
  photosOffline:
    'Foto yang sudah dihantar dipaparkan apabila anda dalam talian.',
  noFollowUps:
    'Catat di sini apa yang berlaku seterusnya, dan siapa lagi yang dimaklumkan.',
  addFollowUp: 'Tambah susulan',
  whatFollowed: 'Apa yang berlaku seterusnya',
  signOff: 'Sahkan',
  findings: 'Dapatan dan langkah pencegahan',
  findingsHint:
    'Anda mengesahkan bahawa anda telah membaca laporan ini, dan pihak yang sepatutnya telah dimaklumkan.',
  familyNotTold: 'Tiada catatan bahawa keluarga telah dimaklumkan.',
  reopened: 'Laporan ini dipinda selepas disahkan, dan perlu disahkan semula.',
  toSignOff_one: '{{count}} insiden untuk disahkan',
  toSignOff_other: '{{count}} insiden untuk disahkan',
  choose: 'Pilih laporan',
  chooseHint: 'Laporan dibuka di sini, bersama susulannya.',
  filters: { open: 'Terbuka', signed_off: 'Disahkan' },
  none: {
    all: 'Tiada insiden',
    open: 'Tiada yang menunggu pengesahan',
    signed_off: 'Belum ada yang disahkan',
  },
  noneHint:
    'Sesiapa sahaja boleh melaporkan kejadian jatuh, luka, kesilapan ubat atau kejadian nyaris.',
  writes: {
    record: 'Laporan insiden untuk {{name}}',
    amend: 'Pindaan laporan insiden untuk {{name}}',
    strike: 'Laporan insiden dibatalkan untuk {{name}}',
    follow_up: 'Susulan insiden untuk {{name}}',
    sign_off: 'Pengesahan insiden untuk {{name}}',
    photo: 'Foto insiden untuk {{name}}',
  },
};
