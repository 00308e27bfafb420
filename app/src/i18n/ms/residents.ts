import type { residents as english } from '../en/residents.ts';

export const residents: typeof english = {
  add: 'Tambah penghuni',
  edit: 'Sunting penghuni',
  search: 'Cari nama, bilik atau KP',
  clearFilters: 'Kosongkan penapis',
  none: 'Belum ada penghuni',
  noneHint: 'Mereka akan muncul di sini selepas ditambah oleh pentadbir.',
  noneHintAdd: 'Tambah penghuni pertama untuk memulakan rekod mereka.',
  noMatch: 'Tiada yang sepadan',
  noMatchHint: 'Cuba ejaan lain, atau kosongkan penapis.',
  choose: 'Pilih penghuni',
  chooseHint: 'Rekod mereka akan dibuka di sini.',
  stay: 'Penempatan',
  care: 'Jagaan',
  myKadSays: {
    dob: 'Nombor MyKad ini menunjukkan tarikh lahir {{dob}}. Semak kedua-duanya sebelum menyimpan.',
    female:
      'Ini nombor MyKad perempuan. Semak nombor dan jantina sebelum menyimpan.',
    male: 'Ini nombor MyKad lelaki. Semak nombor dan jantina sebelum menyimpan.',
  },
  openRecord: 'Buka rekodnya',
  newPlace: { ward: 'Wad baharu', floor: 'Tingkat baharu' },
  chooseFromList: 'Pilih daripada senarai',
  allergiesNotRecorded: 'Alahan tidak direkodkan',
  allergiesHint: 'Nyatakan setiap ubat atau makanan, serta tindak balasnya.',
  noKnownAllergies: 'Tiada alahan yang diketahui',
  editAllergies: 'Sunting alahan',
  emergencyContactHint: 'Nama, hubungan dan nombor telefon',
  call: 'Hubungi {{number}}',
  cannotCall: 'Peranti ini tidak dapat membuat panggilan.',
  photo: {
    view: 'Lihat gambar',
    change: 'Tukar gambar',
    remove: 'Buang gambar',
    saving: 'Menyimpan',
    hint: 'Kakitangan menyemak gambar ini sebelum setiap dos. Pastikan wajah berada di tengah.',
  },
  medical: {
    title: 'Butiran perubatan',
    edit: 'Sunting butiran perubatan',
    noteHint:
      'Siapa yang memutuskan, dan tempat borang bertandatangan disimpan',
  },
  away: {
    mark: 'Rekod keluar',
    marked: 'Direkodkan keluar sementara',
    markBack: 'Rekod kepulangan',
    markedBack: 'Kepulangan direkodkan',
    note: 'Catatan',
    noteHint: 'Contohnya nama hospital, atau siapa yang menemani',
    dosesHeld: 'Dos ditangguhkan sehingga penghuni pulang.',
    never: 'Tiada rekod masuk hospital atau cuti di rumah.',
    correct: 'Betulkan rekod ini',
    correctHint:
      'MAR mengikut masa yang dibetulkan. Perubahan ini disimpan dalam jejak audit.',
    earlier: 'Lihat yang terdahulu',
  },
  review: {
    hint: 'Pulang: {{when}}. Jururawat perlu menyemak sama ada ubatnya berubah sepanjang ketiadaannya.',
    follows: 'Dos disambung semula, dan jururawat diminta menyemak ubat.',
    confirm: 'Sahkan semakan',
    question: 'Ubat sudah disemak?',
    statement:
      'Anda mengesahkan bahawa arahan ubat untuk {{name}} sepadan dengan surat discaj dan ubat yang dibawa pulang.',
    done: 'Ya, saya sudah semak',
  },
  leaving: {
    deactivateResident: 'Nyahaktifkan penghuni',
    deactivate: 'Nyahaktifkan',
    hint: 'Dos selepas itu dibatalkan. Rekod disimpan, dan nota masih boleh ditambah.',
    readmitResident: 'Masukkan semula penghuni',
    readmit: 'Masukkan semula',
    wasDeceased:
      'Penghuni ini direkodkan meninggal dunia. Masukkan semula hanya jika rekod itu tersilap.',
  },
  personal: 'Butiran peribadi',
};
