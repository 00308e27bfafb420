import type { vitals as english } from '../en/vitals.ts';

export const vitals: typeof english = {
  record: 'Rekod',
  recordVitals: 'Rekod tanda vital',
  amend: 'Pinda bacaan',
  saved: 'Bacaan disimpan',
  latest: 'Terkini: {{when}}',
  chartOf: 'Carta yang dipaparkan',
  readings: 'Bacaan',
  none: 'Belum ada tanda vital',
  noneHint: 'Rekod bacaan pertama dan cartanya akan bermula di sini.',
  noneHintReader:
    'Bacaan muncul di sini apabila penjaga dan jururawat merekodkannya.',
  takenEarlier: 'Diambil lebih awal',
  takenAt: 'Diambil pada',
  taken: 'Diambil: {{when}}',
  points: 'Skor +{{points}}',
  scored: 'Mata: {{scored}}.',
  missing: 'Tidak direkodkan, jadi skor mungkin lebih tinggi: {{missing}}.',
  advice:
    'Dikira dengan skala SpO2 {{scale}}. NEWS2 hanya panduan: panggil jururawat bila-bila masa anda bimbang.',
  measures: {
    systolic: 'Sistolik',
    diastolic: 'Diastolik',
    pulse: 'Nadi',
    spo2: 'SpO2',
    resp_rate: 'Kadar pernafasan',
    temp_c: 'Suhu',
    glucose_mmol: 'Glukosa darah',
  },
  bloodPressure: 'Tekanan darah',
  period: 'Tempoh',
  periods: {
    day: '24 jam',
    week: '7 hari',
    month: '30 hari',
    quarter: '90 hari',
    year: '1 tahun',
  },
  now: 'Kini',
  noneInPeriod: 'Tidak diukur dalam tempoh ini.',
  band: 'Julat normal: {{low}} hingga {{high}} {{unit}}',
  systolicBand:
    'Sistolik di atas, diastolik di bawah. Julat sistolik normal: {{low}} hingga {{high}} {{unit}}',
  chartSummary: 'Carta {{sign}}. Terendah {{lowest}}, tertinggi {{highest}}.',
  changeScale: 'Tukar',
  useScale: 'Guna skala {{scale}}',
  scales: {
    usual: {
      use: 'Skala NEWS2 yang biasa',
      question:
        'Bacaan baharu akan dikira dengan skala biasa. Skor terdahulu tidak berubah.',
    },
    hypercapnic: {
      use: 'NEWS2 bagi sasaran 88 hingga 92%',
      question:
        'Hanya untuk kegagalan pernafasan hiperkapnia, apabila doktor menetapkan sasaran 88 hingga 92%. Skala ini mengubah NEWS2 bacaan baharu. SpO2 di bawah 92% tetap ditanda tidak normal.',
    },
  },
  writes: {
    record: 'Tanda vital {{name}}',
    amend: 'Pindaan tanda vital {{name}}',
    strike: 'Pembatalan tanda vital {{name}}',
  },
};
