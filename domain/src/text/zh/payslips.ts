import type { payslips as english } from '../en/payslips.ts';

export const payslips: typeof english = {
  ready: '您{{month}}的薪资单已可查看。',
  corrected: '您{{month}}的薪资单已换成新的版本。',
  notStaff: '请选择此中心的员工。',
  alreadyPublished: '这份薪资单已发布。请先撤回，再上传给正确的员工。',
  changed: '别人更改了这些文件，请重新核对。',
  tooManyWaiting: '请先发布或移除等待中的文件。',
  obstacles: {
    unassigned: '请指定这是谁的文件，或将它移除。',
    doubled: '该员工有两个文件。请移除其中一个，或改给别人。',
  },
};
