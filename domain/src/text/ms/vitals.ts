import type { vitals as english } from '../en/vitals.ts';

export const vitals: typeof english = {
  noMeasure: 'Masukkan sekurang-kurangnya satu ukuran.',
  diastolicTooHigh: 'Diastolik mesti lebih rendah daripada sistolik.',
  alert: '{{name}}: bacaan oleh {{by}} ({{at}}).',
  amendedAlert: '{{name}}: bacaan dipinda ({{at}}).',
  news2: 'NEWS2 {{total}}',
  news2AtLeast: 'NEWS2 sekurang-kurangnya {{total}}',
  onOxygen: 'Dengan oksigen',
  onAir: 'Udara bilik',
  values: {
    systolic: 'Tekanan darah {{value}} mmHg',
    pulse: 'Nadi {{value}}/min',
    spo2: 'SpO2 {{value}}%',
    resp_rate: 'Pernafasan {{value}}/min',
    temp_c: 'Suhu {{value}} °C',
    glucose_mmol: 'Glukosa {{value}} mmol/L',
  },
  consciousness: {
    alert: 'Sedar penuh',
    confused: 'Baru mula keliru',
    voice: 'Respons kepada suara',
    pain: 'Respons kepada sakit',
    unresponsive: 'Tiada respons',
  },
};
