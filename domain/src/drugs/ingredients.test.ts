import { describe, expect, it } from 'vitest';
import { sharedIngredients } from './index.ts';

describe('sharedIngredients', () => {
  it('finds paracetamol in both Panadol and Ultracet', () => {
    expect(
      sharedIngredients({ drug: 'Panadol' }, { drug: 'Ultracet' }),
    ).toEqual(['paracetamol']);
  });
});
