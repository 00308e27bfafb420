import type { requests as english } from '../en/requests.ts';

export const requests: typeof english = {
  ownRequest: '这是您自己的申请，须由别人审批。',
  needsManagement: '超过 RM {{limit}} 的报销须由管理层审批。',
  notYours: '只有申请人可以取消申请。',
  alreadyClosed: '这项申请已处理或已取消。',
  notWithdrawable: '只有已批准的请假才能撤回。',
  news: {
    pending: {
      leave: '{{name}} 申请了请假。',
      claim: '{{name}} 提交了报销。',
      stock: '{{name}} 申请了物资。',
    },
    approved: {
      leave: '{{name}} 批准了您的请假。',
      claim: '{{name}} 批准了您的报销。',
      stock: '{{name}} 批准了您的物资申请。',
    },
    rejected: {
      leave: '{{name}} 拒绝了您的请假。',
      claim: '{{name}} 拒绝了您的报销。',
      stock: '{{name}} 拒绝了您的物资申请。',
    },
    absence: '{{name}} 登记了您的缺勤。',
    withdrawn: '{{name}} 撤回了您的请假。',
  },
  facts: {
    day: '{{from}}',
    days: '{{from}}至{{to}}',
    amount: '{{amount}}',
    stock: '{{name}}：{{qty}} {{unit}}',
  },
};
