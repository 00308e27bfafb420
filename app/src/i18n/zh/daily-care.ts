import type { dailyCare as english } from '../en/daily-care.ts';

export const dailyCare: typeof english = {
  writes: {
    record: '{{name}}的日常护理',
    amend: '更正{{name}}的日常护理',
    strike: '划除{{name}}的日常护理',
  },
};
