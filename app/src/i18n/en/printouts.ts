export const printouts = {};
