import type { wardPhone as english } from '../en/ward-phone.ts';

export const wardPhone: typeof english = {};
