import type { amendments as english } from '../en/amendments.ts';

export const amendments: typeof english = {
  unchanged: '没有任何更改。',
  nurseOnly: '现在只有护士可以更改。记录人只能在记录后两小时内更改。',
  struck: '这条记录已作为误录划掉，不能再更改。',
  kinds: { correction: '已更正', strike: '误录' },
  because: '原因：{{reason}}',
  before: '更正之前',
  syncedLater: '事后同步：{{when}}',
  clockSlow: '手机时钟慢了 {{by}}，显示的时间已校正。',
  clockFast: '手机时钟快了 {{by}}，显示的时间已校正。',
};
