export const SHIFT_KINDS = ['morning', 'afternoon', 'night', 'office'] as const;
export type ShiftKind = (typeof SHIFT_KINDS)[number];

/** No shift is longer, so a longer attendance record is a forgotten clock-out. */
export const LONGEST_SHIFT_HOURS = 16;
