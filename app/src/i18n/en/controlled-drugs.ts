export const controlledDrugs = {};
