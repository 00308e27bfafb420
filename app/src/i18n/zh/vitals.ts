import type { vitals as english } from '../en/vitals.ts';

export const vitals: typeof english = {
  record: '记录',
  recordVitals: '记录生命体征',
  amend: '更正读数',
  saved: '读数已保存',
  latest: '最新：{{when}}',
  chartOf: '要显示的图表',
  readings: '读数',
  none: '还没有生命体征记录',
  noneHint: '记录第一次读数后，这里就会显示图表。',
  noneHintReader: '护理员和护士记录的读数会显示在这里。',
  takenEarlier: '较早前测量',
  takenAt: '测量时间',
  taken: '测量：{{when}}',
  points: '评分 +{{points}}',
  scored: '得分项目：{{scored}}。',
  missing: '以下项目未记录，实际评分可能更高：{{missing}}。',
  advice:
    '按 SpO2 量表 {{scale}} 评分。NEWS2 仅供参考：只要不放心，就呼叫护士。',
  measures: {
    systolic: '收缩压',
    diastolic: '舒张压',
    pulse: '脉搏',
    spo2: '血氧 SpO2',
    resp_rate: '呼吸频率',
    temp_c: '体温',
    glucose_mmol: '血糖',
  },
  bloodPressure: '血压',
  period: '期间',
  periods: {
    day: '24 小时',
    week: '7 天',
    month: '30 天',
    quarter: '90 天',
    year: '1 年',
  },
  now: '现在',
  noneInPeriod: '这段期间没有测量。',
  band: '正常范围：{{low}} 至 {{high}} {{unit}}',
  systolicBand:
    '上为收缩压，下为舒张压。收缩压正常范围：{{low}} 至 {{high}} {{unit}}',
  chartSummary: '{{sign}}图表。最低 {{lowest}}，最高 {{highest}}。',
  changeScale: '更改',
  useScale: '使用量表 {{scale}}',
  scales: {
    usual: {
      use: '常规 NEWS2 量表',
      question: '新读数将按常规量表评分，之前的评分不变。',
    },
    hypercapnic: {
      use: '目标血氧 88 至 92% 的 NEWS2 量表',
      question:
        '仅适用于高碳酸血症型呼吸衰竭，且医生已把目标血氧定为 88 至 92% 的住户。这会改变新读数的 NEWS2 评分。血氧低于 92% 仍会标为异常。',
    },
  },
  writes: {
    record: '{{name}} 的生命体征',
    amend: '更正 {{name}} 的生命体征',
    strike: '划掉 {{name}} 的生命体征',
  },
};
