import type { amendments as english } from '../en/amendments.ts';

export const amendments: typeof english = {
  history: '历史',
  recorded: '已记录',
  amend: '更正',
  reason: '更正原因',
  reasonHint: '原来的版本会保留在历史里。',
  strike: '划掉',
  strikeTitle: '这是误录吗？',
  strikeHint: '记录会被划掉但仍保留，并注明您的姓名和原因。此操作无法撤销。',
  strikeReason: '错在哪里',
  askNurse: '自己的记录只能在两小时内更改。请护士更正这一条。',
  standing: '保存后将取代现在的内容',
  refused: '此设备上的一项更改未被接受',
  partialList: '无法加载完整历史，这里只显示此设备上的内容。',
};
