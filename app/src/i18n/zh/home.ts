import type { home as english } from '../en/home.ts';

export const home: typeof english = {
  morning: '早上好，',
  afternoon: '下午好，',
  evening: '晚上好，',
  inCare: '照护中的住户',
  unread: '未读消息',
  toDecide: '待审批申请',
  clockedIn: '在班员工',
  openEnquiries: '跟进中的咨询',
  rounds: '派药',
  abnormalVitals: '生命体征异常',
  needsAction: '待处理',
  reviewDue: '用药待复核',
  heldWrites_one: '{{count}} 条记录待复核',
  heldWrites_other: '{{count}} 条记录待复核',
  awaited_one: '{{count}} 人未打卡',
  awaited_other: '{{count}} 人未打卡',
  toFix_one: '{{count}} 条考勤记录待更正',
  toFix_other: '{{count}} 条考勤记录待更正',
  overdue_one: '{{count}} 项跟进已逾期',
  overdue_other: '{{count}} 项跟进已逾期',
};
