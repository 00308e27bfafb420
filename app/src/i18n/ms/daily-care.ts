import type { dailyCare as english } from '../en/daily-care.ts';

export const dailyCare: typeof english = {
  writes: {
    record: 'Jagaan harian untuk {{name}}',
    amend: 'Pindaan jagaan harian untuk {{name}}',
    strike: 'Jagaan harian dipotong untuk {{name}}',
  },
};
