import type { inventory as english } from '../en/inventory.ts';

export const inventory: typeof english = {
  aboveZero: 'Masukkan nombor yang melebihi 0.',
  noChange: 'Masukkan nombor selain 0.',
  useIsNegative: 'Penggunaan mengurangkan stok, jadi nombornya di bawah 0.',
  duplicateSku: '{{name}} sudah menggunakan SKU ini.',
  notEnough: 'Stok {{name}} tidak mencukupi: tinggal {{qty}} {{unit}}.',
  tooMuch: 'Kuantiti dalam stok tidak boleh melebihi {{max}}.',
  onlyByMovement: 'Rekodkan pergerakan stok untuk mengubah kuantiti.',
  low: '{{name}} tinggal {{qty}} {{unit}}. Paras pesanan semulanya {{level}}.',
  categories: {
    consumable: 'Barang guna habis',
    drug: 'Ubat',
    equipment: 'Peralatan',
    food_beverage: 'Makanan dan minuman',
  },
};
