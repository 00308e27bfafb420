import type { dailyCare as english } from '../en/daily-care.ts';

export const dailyCare: typeof english = {};
