import { describe, expect, it } from 'vitest';
import { ingredientsOf, isInsulin, sharedIngredients } from './index.ts';

describe('ingredientsOf', () => {
  it.each([
    ['MTX 10mg', ['methotrexate']],
    ['metotreksat', ['methotrexate']],
    ['methotrexte', ['methotrexate']],
    ['Alendronic acid 70mg', ['alendronate']],
    ['Fosamax Plus', ['alendronate', 'colecalciferol']],
    ['Zyrtec tablet D', ['cetirizine', 'pseudoephedrine']],
    ['Panadol (paracetamol)', ['paracetamol']],
    ['Betacin', []],
  ])('reads %s as %j', (drug, ingredients) => {
    expect(ingredientsOf(drug)).toEqual(ingredients);
  });

  it('adds what a nurse named', () => {
    expect(ingredientsOf('Zorbex', ['PCM'])).toEqual(['paracetamol']);
  });
});

describe('isInsulin', () => {
  it.each(['Mixtard 30', 'S/C Actrapid 8u', 'insulin', 'insulen', 'Ryzodeg'])(
    'is true of %s',
    drug => {
      expect(isInsulin(drug)).toBe(true);
    },
  );

  it.each(['metformin', 'Ozempic', 'inulin', 'Lastuss'])(
    'is false of %s',
    drug => {
      expect(isInsulin(drug)).toBe(false);
    },
  );

  it('follows what a nurse named', () => {
    expect(isInsulin('Zorbex', ['insulin glargine'])).toBe(true);
  });
});

describe('sharedIngredients', () => {
  it.each([
    ['Panadol', 'Ultracet', ['paracetamol']],
    ['Janumet', 'Glucophage XR', ['metformin']],
    ['Zorbex 5mg', 'Tab zorbex', ['Zorbex']],
    ['diclofenac sodium', 'sodium valproate', []],
    ['Actrapid', 'Lantus', []],
  ])('%s and %s share %j', (first, second, shared) => {
    expect(sharedIngredients({ drug: first }, { drug: second })).toEqual(
      shared,
    );
  });

  it('counts what a nurse named', () => {
    expect(
      sharedIngredients(
        { drug: 'Zorbex', ingredients: ['PCM'] },
        { drug: 'Panadol' },
      ),
    ).toEqual(['paracetamol']);
  });
});
