export const amendments = {};
