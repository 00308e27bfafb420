import type { roster as english } from '../en/roster.ts';

export const roster: typeof english = {
  tooLong: '一个班次最多 {{hours}} 小时。',
  notStaff: '请选择此中心的员工。',
  overlap: '{{name}} 在 {{day}} 的 {{start_time}} 至 {{end_time}} 已有班次。',
  overlapElsewhere: '该员工 {{day}} 在其他中心有班次，与这个班次重叠。',
  published: '您{{day}}那一周的班次已发布。',
  added: '您有新班次：{{day}} {{start}} 至 {{end}}。',
  changed: '您{{day}}的班次已改为 {{start}} 至 {{end}}。',
  removed: '您{{day}} {{start}} 至 {{end}} 的班次已取消。',
  ward: '{{ward}}',
};
