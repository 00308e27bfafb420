export const inventory = {
  aboveZero: 'Enter a number above 0.',
  noChange: 'Enter a number other than 0.',
  useIsNegative: 'A use takes stock away, so its number is below 0.',
  duplicateSku: '{{name}} already has this SKU.',
  notEnough: 'Not enough in stock. {{name}}: {{qty}} {{unit}} left.',
  tooMuch: 'The quantity in stock cannot go above {{max}}.',
  onlyByMovement: 'Record a stock movement to change the quantity.',
  low: '{{name}}: {{qty}} {{unit}} left. The reorder level is {{level}}.',
  categories: {
    consumable: 'Consumables',
    drug: 'Drugs',
    equipment: 'Equipment',
    food_beverage: 'Food and beverages',
  },
};
