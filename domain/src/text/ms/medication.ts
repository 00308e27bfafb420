import type { medication as english } from '../en/medication.ts';

export const medication: typeof english = {
  repeatedTime: 'Senaraikan setiap waktu sekali sahaja.',
  timeHasPassed:
    'Waktu ini sudah berlalu. Masukkan waktu sekarang atau selepasnya.',
  allergyWarning:
    '{{drug}} sepadan dengan alahan yang direkodkan: {{allergens}}. Nyatakan sebab untuk meneruskan.',
  confirmRhythm:
    'Ubat ini biasanya diambil seminggu sekali. Ubah kekerapannya, atau sahkan di hujung borang.',
  orderStopped: 'Arahan ubat ini telah dihentikan.',
  residentInactive: 'Daftar masuk semula penghuni ini sebelum menambah ubat.',
  notAsNeeded: 'Ubat ini bukan ubat bila perlu.',
  reasonNeeded: 'Nyatakan sebab.',
  amendmentReasonNeeded: 'Nyatakan sebab rekod ini dipinda.',
  lateReasonNeeded: 'Dos ini lewat lebih 60 minit. Nyatakan sebab.',
  earlyReasonNeeded: 'Dos ini awal lebih 60 minit. Nyatakan sebab.',
  warningReasonNeeded: 'Nyatakan sebab ubat diberi walaupun ada amaran.',
  givenBeforeOrder: 'Waktu ini jauh lebih awal daripada arahan ubat.',
  nothingToStrike: 'Tiada apa-apa yang direkodkan untuk dos ini.',
  onlyNurseAmends:
    'Hanya jururawat boleh meminda rekod ini, atau pencatatnya dalam masa 2 jam.',
  alreadyRecorded: {
    given:
      '{{name}} sudah merekodkan dos ini sebagai diberi pada {{time}}. Rekod beliau kekal, dan rekod anda disimpan bersamanya.',
    refused:
      '{{name}} sudah merekodkan dos ini sebagai enggan pada {{time}}. Rekod beliau kekal, dan rekod anda disimpan bersamanya.',
    held: '{{name}} sudah merekodkan dos ini sebagai ditangguh pada {{time}}. Rekod beliau kekal, dan rekod anda disimpan bersamanya.',
    missed:
      '{{name}} sudah merekodkan dos ini sebagai terlepas pada {{time}}. Rekod beliau kekal, dan rekod anda disimpan bersamanya.',
    entered_in_error:
      '{{name}} menandakan dos ini sebagai tersilap rekod pada {{time}}. Tanda itu kekal, dan rekod anda disimpan bersamanya.',
  },
  concerns: {
    double_dose: 'Mungkin dos berganda',
    disputed: 'Rekod bercanggah',
    allergy: 'Diberi walaupun sepadan alahan',
    order_stopped: 'Arahan dihentikan',
    order_changed: 'Arahan diubah',
    resident_absent: 'Penghuni direkodkan tiada',
    too_close: 'Terlalu dekat dengan dos lain',
    too_soon: 'Belum cukup selang minimum',
    over_maximum: 'Melebihi had 24 jam',
    late_amendment: 'Pindaan tiba selepas 2 jam',
  },
  alerts: {
    record: 'Semak rekod {{drug}} untuk {{resident}} oleh {{name}}.',
    allergy: '{{resident}} mempunyai ubat aktif yang sepadan dengan alahannya.',
    allergyMatch: '{{drug}}: {{allergens}}',
    missed_one: '{{ward}}: tiada rekod untuk 1 dos ({{at}}).',
    missed_other: '{{ward}}: tiada rekod untuk {{count}} dos ({{at}}).',
    homecare: 'Jagaan di rumah',
  },
  givenAt: 'Diberi {{time}}',
  heldAway: 'Ditangguh semasa keluar',
  rivalReport: '{{name}} melaporkan telah memberinya pada {{time}}',
  statuses: {
    due: 'Perlu diberi',
    given: 'Diberi',
    refused: 'Enggan',
    held: 'Ditangguh',
    missed: 'Terlepas',
    cancelled: 'Dibatalkan',
    entered_in_error: 'Tersilap rekod',
    helped: 'Berkesan',
    partly_helped: 'Sedikit berkesan',
    did_not_help: 'Tidak berkesan',
  },
  givenBy: {
    self: 'Diambil sendiri',
    family: 'Diberi oleh keluarga',
  },
  rounds: {
    overnight: 'Pusingan dinihari',
    morning: 'Pusingan pagi',
    midday: 'Pusingan tengah hari',
    evening: 'Pusingan petang',
    night: 'Pusingan malam',
  },
  routes: {
    oral: 'Melalui mulut',
    feeding_tube: 'Melalui tiub makanan',
    sublingual: 'Di bawah lidah',
    subcutaneous: 'Suntikan bawah kulit',
    intramuscular: 'Suntikan otot',
    inhaled: 'Disedut',
    topical: 'Disapu pada kulit',
    patch: 'Tampalan',
    eye: 'Pada mata',
    ear: 'Pada telinga',
    nasal: 'Pada hidung',
    rectal: 'Melalui dubur',
  },
  schedules: {
    daily: 'Setiap hari pada {{times}}',
    weekdays: 'Setiap {{days}} pada {{times}}',
    interval: 'Setiap {{every}} hari pada {{times}}',
    once: 'Sekali sahaja, {{day}} pada {{times}}',
    as_needed:
      'Bila perlu: {{indication}}. Selang sekurang-kurangnya {{gap}}, maksimum {{most}} dos dalam 24 jam.',
  },
  dose: {
    lostReport: 'Laporan bercanggah: {{report}}',
  },
  asNeeded: {
    given: 'Dos bila perlu',
    available: 'Beri bila perlu',
    lastGiven: 'Kali terakhir: {{when}} · {{doses}} dos dalam 24 jam',
    neverGiven: 'Belum pernah diberi',
  },
  insulin: {
    unitCount_one: '{{count}} unit',
    unitCount_other: '{{count}} unit',
    site: 'Tempat suntikan',
    sites: {
      abdomen_left: 'Perut kiri',
      abdomen_right: 'Perut kanan',
      arm_left: 'Lengan kiri',
      arm_right: 'Lengan kanan',
      thigh_left: 'Paha kiri',
      thigh_right: 'Paha kanan',
      buttock_left: 'Punggung kiri',
      buttock_right: 'Punggung kanan',
    },
  },
  allergy: {
    warning: 'Amaran alahan',
    overridden: 'Dibenarkan oleh {{name}} ({{when}}): {{reason}}',
    overriddenPill: 'Dibenarkan walaupun alah',
  },
  order: {
    medicine: 'Ubat',
    starts: 'Bermula: {{day}}',
    until: 'Hari terakhir: {{day}}',
    stopped: 'Dihentikan',
    ordered: 'Ditambah',
    changed: 'Diubah',
  },
};
