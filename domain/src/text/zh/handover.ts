import type { handover as english } from '../en/handover.ts';

export const handover: typeof english = {
  notStarted: '这个班次还没开始。',
};
