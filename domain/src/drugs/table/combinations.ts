import type { NameList } from './format.ts';

/** Ingredients joined by " + ", then the products that hold exactly those. */
export const COMBINATIONS: Record<string, NameList> = {
  'amoxicillin + clavulanic acid': 'co-amoxiclav, Augmentin, Curam',
  'sulfamethoxazole + trimethoprim': 'co-trimoxazole, Bactrim, Septrin',
  'paracetamol + codeine': 'co-codamol, Panadeine',
  'paracetamol + tramadol': 'Ultracet',
};
