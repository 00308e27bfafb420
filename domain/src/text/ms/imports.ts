import type { imports as english } from '../en/imports.ts';

export const imports: typeof english = {
  notSpreadsheet: 'Ini bukan hamparan. Pilih fail CSV atau Excel (.xlsx).',
  pdf: 'Ini fail PDF. Pilih hamparan asalnya, sebagai CSV atau Excel (.xlsx).',
  oldExcel:
    'Ini fail Office lama, seperti .xls. Buka dan simpan sebagai Excel Workbook (.xlsx).',
  locked:
    'Buku kerja ini dilindungi kata laluan. Simpan salinan tanpa kata laluan.',
  notWorkbook:
    'Fail ini rosak, atau bukan buku kerja Excel. Buka dan simpan sebagai .xlsx atau CSV.',
  unpacksTooLarge:
    'Fail ini terlalu besar apabila dibuka. Salin senarainya sahaja ke buku kerja baharu.',
  tooManyRows:
    'Fail ini melebihi {{max}} baris. Pecahkan kepada beberapa fail.',
  tooManyColumns:
    'Fail ini melebihi {{max}} lajur. Buang lajur yang tidak diperlukan.',
  noRows: 'Fail ini tiada baris di bawah tajuk lajurnya.',
  openQuote: 'Tanda petik di baris {{row}} tidak ditutup dengan betul.',
  chooseSheet:
    'Buku kerja ini ada beberapa helaian. Pilih helaian untuk diimport.',
  unknownField: 'Senarai ini tiada medan bernama "{{name}}".',
  noColumn: 'Maklumat ini diperlukan, tetapi tiada lajur dipadankan dengannya.',
  extraCells:
    'Baris ini ada lebih banyak sel daripada tajuk lajur. Letakkan tanda petik pada nilai yang mengandungi koma.',
  twoValues:
    'Dua lajur dipadankan dengan medan ini dan nilainya berbeza. Tinggalkan salah satu.',
  repeated:
    'Baris {{row}} mempunyai nilai yang sama. Buang atau betulkan salah satu.',
  notUtf8:
    'Sebahagian huruf hilang semasa fail ini disimpan. Simpan fail asal sebagai .xlsx atau "CSV UTF-8".',
  formulaError: 'Hamparan menunjukkan ralat di sini. Taip nilai sebenarnya.',
  ruinedNumber:
    'Hamparan telah membundarkan nombor ini kepada tatatanda saintifik, dan digit akhirnya hilang. Formatkan lajur sebagai Teks dalam Excel dan taip semula nombornya.',
  turnedIntoDate:
    'Hamparan telah menukar nilai ini menjadi tarikh. Formatkan lajur sebagai Teks dan taip semula.',
  zerosRestored:
    'Dibaca sebagai {{padded}} kerana hamparan membuang sifar di hadapan. Semak dengan kadnya.',
  digitsMissing:
    'Nombor MyKad ada 12 digit, tetapi nombor ini kurang. Semak dengan kadnya.',
  myKadDiffers: 'Nombor MyKad menunjukkan: {{value}}. Semak kedua-duanya.',
  notDate: 'Ini bukan tarikh. Tulis hari dahulu, seperti 15/04/1941.',
  monthFirst:
    'Bulan nampaknya ditulis dahulu. Tulis hari dahulu, atau sebagai {{day}}.',
  ambiguousDate:
    'Ini mungkin {{one}} atau {{other}} kerana hari dan bulan dalam fail ini nampaknya bertukar. Tulis tahun dahulu, seperti 1941-04-15, dalam lajur berformat Teks.',
  readMonthFirst:
    'Dibaca sebagai {{day}} kerana tarikh lain dalam fail ini mendahulukan bulan.',
  noCentury: 'Tahun hanya dua digit. Dibaca sebagai {{day}}.',
  ambiguousNumber:
    'Ini mungkin {{one}} atau {{other}}. Tulis tanpa pemisah ribu.',
  notChoice: 'Gunakan salah satu: {{options}}.',
  hasLeft:
    'Baris ini ada tarikh atau sebab keluar. Jadikan statusnya Tidak aktif, atau kosongkan maklumat itu.',
  blankSo: 'Sel ini kosong, jadi dianggap: {{value}}.',
  total: 'Baris ini kelihatan seperti jumlah, jadi ditinggalkan.',
  note: 'Baris ini kelihatan seperti tajuk atau nota, jadi ditinggalkan. Ia tidak dikenakan pada baris di bawahnya.',
  oneCell:
    'Hanya satu sel dalam baris ini diisi. Isikan yang lain atau, jika ia nota atau tajuk, padamkannya.',
  differs:
    '{{name}} sudah ada dalam Santun dengan maklumat lain di sini. Rekod itu tidak diubah.',
  nothingImported: 'Tiada apa-apa diimport kerana fail ini ada ralat.',
  notRecord:
    'Baris ini tiada nama atau nombor. Jika ia nota atau tajuk, padamkannya.',
  notMoney: 'Masukkan amaun dalam ringgit, seperti RM 1,250.00.',
  leftToday: 'Tanpa tarikh keluar, tarikh hari ini direkodkan.',
  headings: {
    name: 'Nama',
    ic_no: 'Nombor KP atau pasport',
    dob: 'Tarikh lahir',
    gender: 'Jantina',
    ward: 'Wad',
    floor: 'Tingkat',
    room: 'Bilik',
    status: 'Status',
    care_status: 'Tahap jagaan',
    allergies: 'Alahan',
    diagnoses: 'Diagnosis',
    emergency_contact: 'Waris untuk kecemasan',
    address: 'Alamat rumah',
    admitted_on: 'Tarikh kemasukan',
    left_reason: 'Sebab keluar',
    left_at: 'Tarikh keluar',
    sku: 'SKU',
    category: 'Kategori',
    unit: 'Unit',
    qty: 'Kuantiti',
    reorder_level: 'Paras pesanan semula',
    unit_cost: 'Kos (RM)',
    unit_price: 'Harga (RM)',
    discontinued: 'Dihentikan',
  },
  answers: { true: 'Ya', false: 'Tidak' },
};
