import type { handover as english } from '../en/handover.ts';

export const handover: typeof english = {
  notStarted: 'Syif ini belum bermula.',
};
