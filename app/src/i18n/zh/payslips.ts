import type { payslips as english } from '../en/payslips.ts';

export const payslips: typeof english = {
  title: '薪资单',
  payslip: '薪资单',
  issued: '发出：{{when}}',
  none: '还没有薪资单',
  noneHint: '办公室发布后会通知您。',
  staffTitle: '员工薪资单',
  upload: '上传薪资单',
  uploadMore: '继续添加',
  uploadFor: '为 {{name}} 上传薪资单',
  uploadHint:
    '请一次选择当月所有 PDF。系统会按文件名里的员工编号或全名配对，您核对之后员工才看得到。',
  uploading: '正在上传 {{number}}/{{total}}',
  rejected_one: '{{count}} 个文件未能上传',
  rejected_other: '{{count}} 个文件未能上传',
  unclear_one: '{{count}} 个文件还不能发布。请逐一点击，指定员工或将它移除。',
  unclear_other: '{{count}} 个文件还不能发布。请逐一点击，指定员工或将它移除。',
  checkHint: '请核对每个文件是否配对正确。发布之前，员工什么都看不到。',
  standings: {
    unmatched: '配对不到员工',
    ambiguous: '配对到多位员工',
    former: '该员工已离职',
    doubled: '该员工有两个文件',
    replacing: '将取代已发布的薪资单',
    ready: '可以发布',
    missing: '还没有薪资单',
    published: '已发布',
  },
  anotherMonth: '文件名是其他月份',
  whose: '这是谁的薪资单？',
  open: '打开 PDF',
  replace: '换成其他文件',
  publish: '发布',
  publishTotal: '发布 {{total}} 份',
  publishQuestion_one: '发布{{month}}的 {{count}} 份薪资单？',
  publishQuestion_other: '发布{{month}}的 {{count}} 份薪资单？',
  publishHint: '每位员工都会收到通知，且只能打开自己的薪资单。',
  replaceHint_one:
    '这将取代 {{count}} 份已发布的薪资单并删除原文件。相关员工都会收到通知。',
  replaceHint_other:
    '这将取代 {{count}} 份已发布的薪资单并删除原文件。相关员工都会收到通知。',
  removal: {
    action: '移除',
    question: '移除这个文件？',
    hint: '它尚未发布，之后可以重新上传。',
  },
  withdrawal: {
    action: '撤回',
    question: '撤回这份薪资单？',
    hint: '它会立即从员工的列表中消失，文件也会删除。对方可能已经打开过。',
  },
};
