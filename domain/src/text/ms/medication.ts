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
};
