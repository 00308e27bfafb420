import type { inventory as english } from '../en/inventory.ts';

export const inventory: typeof english = {
  aboveZero: '请输入大于 0 的数字。',
  noChange: '请输入 0 以外的数字。',
  useIsNegative: '使用会减少库存，所以数字应小于 0。',
  duplicateSku: '{{name}} 已使用这个货号。',
  notEnough: '库存不足。{{name}}：剩余 {{qty}} {{unit}}。',
  tooMuch: '库存数量不能超过 {{max}}。',
  onlyByMovement: '请通过登记出入来更改数量。',
  low: '{{name}}：剩余 {{qty}} {{unit}}，补货线是 {{level}}。',
  categories: {
    consumable: '消耗品',
    drug: '药品',
    equipment: '器材',
    food_beverage: '食品和饮料',
  },
};
