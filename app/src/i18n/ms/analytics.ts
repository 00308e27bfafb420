import type { analytics as english } from '../en/analytics.ts';

export const analytics: typeof english = {
  title: 'Analitik',
  span: '{{from}} hingga {{to}}',
  chooseDates: 'Pilih tarikh',
  from: 'Dari',
  to: 'Hingga',
  show: 'Paparkan',
  presets: {
    this_month: 'Bulan ini',
    last_month: 'Bulan lepas',
    six_months: '6 bulan',
    this_year: 'Tahun ini',
  },
  conversion: 'Kadar kemasukan',
  conversionCaption_one: '{{admitted}} kemasukan daripada {{count}} pertanyaan',
  conversionCaption_other:
    '{{admitted}} kemasukan daripada {{count}} pertanyaan',
  noEnquiries:
    'Tiada pertanyaan dalam tempoh ini. Cuba tempoh yang lebih panjang.',
  stillOpen: 'Masih terbuka',
  bySource: 'Pertanyaan mengikut sumber',
  bySourceCaption: 'Membawa paling banyak pertanyaan',
  admittedFromEach: 'Kemasukan daripada setiap sumber',
  share: '{{admitted}} daripada {{enquiries}} ({{rate}})',
  funnel: 'Corong pertanyaan',
  funnelCaption: 'Sampai ke peringkat lawatan',
  whyLost: 'Sebab pertanyaan tidak jadi',
  trend: 'Trend bulanan',
  enquiries_one: '{{count}} pertanyaan',
  enquiries_other: '{{count}} pertanyaan',
  stock: 'Nilai inventori',
  stockCaption: 'Stok hari ini, pada harga kos',
  doses: 'Dos diberi tepat pada masanya',
  dosesCaption: 'Dalam masa sejam dari waktu yang dijadualkan',
  dosesSince:
    'Dalam masa sejam dari waktu yang dijadualkan, bagi setahun mulai {{day}}',
  noDoses: 'Tiada dos berjadual yang diberi atau terlepas dalam tempoh ini.',
  onTime: 'Tepat masa',
  offTime: 'Awal atau lewat',
  missed: 'Terlepas',
  notCounted: 'Tidak dikira: {{refused}} enggan, {{held}} ditangguh',
};
