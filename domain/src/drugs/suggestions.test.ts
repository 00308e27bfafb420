import { describe, expect, it } from 'vitest';
import { suggestDrugs, suggestIngredients } from './index.ts';

describe('suggestDrugs', () => {
  it.each([
    ['amlo', 'Amlodipine'],
    ['para', 'Paracetamol'],
    ['panadol', 'Panadol'],
    ['PCM', 'Paracetamol'],
    ['klopido', 'Clopidogrel'],
    ['metfromin', 'Metformin'],
    ['glarg', 'Insulin glargine'],
    ['T. metf', 'Metformin'],
    ['Cap amox', 'Amoxicillin'],
  ])('answers %s with %s first', (typed, name) => {
    expect(suggestDrugs(typed, 5)[0].name).toBe(name);
  });

  it('gives a brand with its ingredients', () => {
    expect(suggestDrugs('augm', 5)).toEqual([
      {
        name: 'Augmentin',
        kind: 'brand',
        ingredients: ['amoxicillin', 'clavulanic acid'],
      },
    ]);
  });

  it('keeps to the limit and offers nothing for a blank', () => {
    expect(suggestDrugs('a', 3)).toHaveLength(3);
    expect(suggestDrugs(' ', 3)).toEqual([]);
  });
});

describe('suggestIngredients', () => {
  it('finds the canonical name by any other', () => {
    expect(suggestIngredients('frus', 5)).toEqual(['furosemide']);
    expect(suggestIngredients('Ultracet', 2)).toEqual([
      'paracetamol',
      'tramadol',
    ]);
  });
});
