import type { common as english } from '../en/common.ts';

export const common: typeof english = {
  notRecorded: '未记录',
  hours: '{{hours}} 小时',
  minutes: '{{minutes}} 分钟',
};
