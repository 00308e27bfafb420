import type { vitals as english } from '../en/vitals.ts';

export const vitals: typeof english = {
  noMeasure: '请至少输入一项。',
  diastolicTooHigh: '舒张压必须低于收缩压。',
  alert: '{{name}}：由 {{by}} 测量（{{at}}）。',
  amendedAlert: '{{name}}：读数已更正（{{at}}）。',
  news2: 'NEWS2 {{total}} 分',
  news2AtLeast: 'NEWS2 至少 {{total}} 分',
  onOxygen: '吸氧中',
  onAir: '未吸氧',
  values: {
    systolic: '血压 {{value}} mmHg',
    pulse: '脉搏 {{value}} 次/分',
    spo2: '血氧 {{value}}%',
    resp_rate: '呼吸 {{value}} 次/分',
    temp_c: '体温 {{value}} °C',
    glucose_mmol: '血糖 {{value}} mmol/L',
  },
  consciousness: {
    alert: '清醒',
    confused: '新出现意识混乱',
    voice: '对声音有反应',
    pain: '对疼痛有反应',
    unresponsive: '无反应',
  },
};
