import type { enquiries as english } from '../en/enquiries.ts';

export const enquiries: typeof english = {};
