import type { leave as english } from '../en/leave.ts';

export const leave: typeof english = {
  types: {
    annual: '年假',
    sick: '病假',
    hospitalisation: '住院假',
    maternity: '产假',
    paternity: '陪产假',
    compassionate: '恩恤假',
    unpaid: '无薪假',
  },
  tooLong: '每次最多申请 {{max}} 天。',
  inPast: '请假不能从过去的日期开始。请行政人员把那几天登记为缺勤。',
  absenceNotBegun: '缺勤只能从今天或更早开始。之后的日期须由员工申请请假。',
  overlaps: '这些日期与 {{from}} 至 {{to}} 待审批或已批准的请假重叠。',
  overlapsElsewhere:
    '这些日期与其他中心 {{from}} 至 {{to}} 待审批或已批准的请假重叠。',
  otherYear: '请使用 {{year}} 年的日期。',
};
