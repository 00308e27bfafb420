import type { sync as english } from '../en/sync.ts';

export const sync: typeof english = {
  offline: '离线',
  connecting: '连接中，列表可能不是最新的',
  waiting_one: '{{count}} 条记录待发送',
  waiting_other: '{{count}} 条记录待发送',
  rejected_one: '{{count}} 条记录需要您处理',
  rejected_other: '{{count}} 条记录需要您处理',
  unsent: '未发送的记录',
  offlineHint:
    '请照常记录。护理记录和打卡会保存在此设备上，恢复联网后会按顺序发送。其他更改需要联网。',
  waitingHint: '这些记录会自动重试。',
  needsSignIn:
    '{{name}} 在此设备登录后才会发送。如果对方无法登录，护士可以放弃这条记录再重新记录。',
  elsewhere_one: '此设备还有 {{count}} 条其他中心的记录未发送。',
  elsewhere_other: '此设备还有 {{count}} 条其他中心的记录未发送。',
  sendNow: '立即发送',
  fix: '修改',
  keptBeside: '这份报告已保留在该次给药的历史里，请勿重复记录。',
  understood: '知道了',
  allSent: '全部已发送',
  allSentHint: '离线时的记录会留在这里，直到服务器收到为止。',
  discardTitle: '放弃这条记录？',
  discardHint: '它会从此设备删除，无法恢复。',
  toReview: '待复核的记录',
  toReviewHint:
    '这些记录送达时，记录人已被停用或更改角色。接受后，会以记录人的名义写入住户档案。',
  noneToReview: '没有待复核的记录',
  noneToReviewHint:
    '记录人被停用或更改角色后才送达的记录，会在这里等待护士复核。',
  accept: '接受',
  accepted: '已写入住户档案',
  decline: '不接受',
  declineTitle: '不接受这条记录',
  reason: '原因',
};
