import type { common as english } from '../en/common.ts';

export const common: typeof english = {
  notRecorded: 'Tidak direkodkan',
  hours: '{{hours}} j',
  minutes: '{{minutes}} min',
};
