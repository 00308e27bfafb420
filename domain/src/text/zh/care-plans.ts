import type { carePlans as english } from '../en/care-plans.ts';

export const carePlans: typeof english = {
  closed: '护士已结束这个目标。',
  taskRemoved: '护士已把这项任务从护理计划中移除。',
  unknownTask: '有任务重复，或属于其他目标。',
  review: '复核：{{day}}',
  repeats: {
    daily: '每天',
    weekdays: '每{{days}}',
    interval: '每 {{every}} 天',
  },
  outcomes: { achieved: '已达成', discontinued: '已中止' },
  untickedBy: '{{name}} 已取消勾选 · {{when}}',
};
