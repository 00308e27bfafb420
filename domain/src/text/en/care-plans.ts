export const carePlans = {};
