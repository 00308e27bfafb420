export const wardPhone = {};
