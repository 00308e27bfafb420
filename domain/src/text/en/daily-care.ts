export const dailyCare = {};
