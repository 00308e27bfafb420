export const inventory = {
  aboveZero: 'Enter a number above 0.',
  noChange: 'Enter a number other than 0.',
  useIsNegative: 'A use takes stock away, so its number is below 0.',
  duplicateSku: '{{name}} already has this SKU.',
  notEnough: 'There is not enough {{name}} in stock: {{qty}} {{unit}} left.',
  tooMuch: 'The quantity in stock cannot go above {{max}}.',
  onlyByMovement: 'Record a stock movement to change the quantity.',
  low: '{{name}} is down to {{qty}} {{unit}}. Its reorder level is {{level}}.',
};
