import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkAllergies } from './index.ts';
import { medicineNames } from './table/catalogue.ts';

const withBrufen = allergies =>
  checkAllergies({ allergies, drug: 'Brufen 100mg/5ml' });
const withNoAllergy = (drug, ingredients?) =>
  checkAllergies({ allergies: 'NKDA', drug, ingredients });

describe('the result', () => {
  it('reports matches and gaps together', () => {
    expect(
      checkAllergies({ allergies: 'Penisilin, jamu Mutiara', drug: 'Amoxil' }),
    ).toEqual({
      outcome: 'warning',
      matches: [
        {
          allergen: 'Penisilin',
          ingredient: 'amoxicillin',
          reason: 'same_class',
          drugClass: 'penicillins',
        },
      ],
      allergiesRecorded: true,
      unrecognisedAllergies: ['jamu Mutiara'],
      drugRecognition: 'known',
      unrecognisedDrugWords: [],
    });
  });

  it('lets a guess warn but never reassure', () => {
    expect(withBrufen('ibuprofin').matches[0].guessed).toBe(true);
    expect(withBrufen('penicillen').outcome).toBe('could_not_check');
    expect(withNoAllergy('metfromin').outcome).toBe('could_not_check');
  });
});

describe('the allergy text', () => {
  it.each([
    'sotong, telur dan ibuprofen',
    'Alahan ubat: Ibuprofen - ruam',
    'tiada alahan makanan; alah Nurofen',
    'tiada alahan makanan alah ibuprofen',
    'tiada alahan kecuali ibuprofen',
    'tiada alahan / ibuprofen',
    'tak boleh makan Ponstan',
    'x boleh makan ibuprofen',
    'tak\nboleh makan ibuprofen',
    'PCM boleh, ibuprofen tak boleh',
    'no allergy except ibuprofen',
    'not allergic to PCM exept ibuprofen',
    'no known allergies other than ibuprofen',
    'NKDA. Ibuprofen 2019',
    'NO IBUPROFEN',
    'No ibuprofen (allergy)',
    "can't take ibuprofen",
    'does not tolerate ibuprofen',
    'ibuprofen not tolerated',
    'ibuprofen panadol ok',
    'ibuprofen / panadol ok',
    'ibuprofen - ok with panadol',
    'ibuprofen (tolerated: panadol)',
    'ibuprofen ok?',
    'has taken ibuprofen before',
    'cannot take ibuprofen without problems',
    'never taken ibuprofen without a reaction',
    'tolerates ibuprofen poorly',
    'can take ibuprofen but gets a rash',
    'not allergic to PCM, allergic to ibuprofen',
    'NSAIDs, tolerates ibuprofen',
  ])('warns for %j', allergies => {
    expect(withBrufen(allergies).outcome).toBe('warning');
  });

  it.each([
    'nkda',
    'N.K.D.A.',
    'Nil',
    'tiada',
    'Tiada alahan ubat-ubatan',
    'No known drug/food allergies',
    'Drugs: nil. Food: prawns',
    'alah belacan dan ketam',
    'debu, bulu anjing',
    'NKDA, NKFA',
    'Food: nil. Drugs: nil',
    'coconut oil, milk powder',
    'gout medicine (allopurinol)',
    'ubat demam Panadol',
    'enalapril tablet cough',
    'not allergic to ibuprofen',
    'no allergy to aspirin or ibuprofen',
    'no NSAID allergy',
    'tidak alah kepada ibuprofen',
    'penicillin (rash), tolerates ibuprofen',
    'allergic to penicillin can take ibuprofen',
    'alah penisilin tapi boleh makan Brufen',
    'ibuprofen (tolerated)',
    'has taken ibuprofen without problems',
    'pernah makan Brufen tanpa masalah',
  ])('finds no match in %j', allergies => {
    expect(withBrufen(allergies).outcome).toBe('no_match');
  });

  it.each([
    ['unknown', 'unknown'],
    ['N/A', 'N/A'],
    ['severe rash', 'severe rash'],
    ['allergy not known', 'allergy not known'],
    ['alah ubat', 'alah ubat'],
    ['seafood, some tablets', 'some tablets'],
    ['seafood and some tablets', 'some tablets'],
    ['udang dan ubat batuk', 'ubat batuk'],
    ['udang ubat demam', 'ubat demam'],
    ['seafood n ubat sakit', 'ubat sakit'],
    ['(1) ubat gout (2) penisilin', 'ubat gout'],
    ['- Gout medicine - seafood', 'Gout medicine'],
    ['penicillin as well as pain tablets', 'pain tablets'],
    ['Pain medicine no other allergy', 'Pain medicine'],
    ['Cough syrup / NKDA', 'Cough syrup'],
    ['NKDA?', 'NKDA?'],
    ['NKFA', 'NKFA'],
    ['Food: nil', 'Food: nil'],
    ['tiada alahan makanan', 'tiada alahan makanan'],
    ['lactose', 'lactose'],
    ['青霉素过敏', '青霉素过敏'],
  ])('could not check %j', (allergies, unread) => {
    expect(withBrufen(allergies)).toMatchObject({
      outcome: 'could_not_check',
      unrecognisedAllergies: [unread],
    });
  });

  it.each(['', '  ', '-'])('takes %j as not recorded', allergies => {
    expect(withBrufen(allergies)).toMatchObject({
      outcome: 'could_not_check',
      allergiesRecorded: false,
    });
  });

  it('does not match on an ordinary word', () => {
    expect(
      checkAllergies({
        allergies: 'no allergies',
        drug: 'Zyrtec for allergies',
      }).outcome,
    ).toBe('no_match');
  });
});

describe('the drug text', () => {
  it.each([
    ['Hovid Amlodipine Besylate Tab 5mg', 'known'],
    ['amoxicillin 250mg/5ml TDS x 5/7', 'known'],
    ['paracetamol 1 g', 'known'],
    ['Mixtard 30/70', 'known'],
    ['Co-Diovan 80/12.5mg', 'known'],
    ['Diovan 80/12.5mg', 'partly_known'],
    ['Panadol Cold & Flu', 'partly_known'],
    ['Panadol tablet cold and flu', 'partly_known'],
    ['Clarityne tab D', 'partly_known'],
    ['Panadol tablet for flu', 'known'],
    ['Augmentin tab b.d.', 'known'],
    ['Clarityne-D', 'partly_known'],
    ['Co-Renitec', 'partly_known'],
    ['losartan plus', 'partly_known'],
    ['Micardis 40mg Plus', 'partly_known'],
    ['Zorbex (amlodipine)', 'partly_known'],
    ['steroid cream', 'partly_known'],
    ['ubat batuk', 'unknown'],
    ['', 'unknown'],
  ])('%j is %s', (drug, recognition) => {
    expect(withNoAllergy(drug).drugRecognition).toBe(recognition);
  });

  it('is settled by the ingredients that a nurse names', () => {
    expect(withNoAllergy('Zorbex', ['naproxen']).outcome).toBe('no_match');
    expect(
      withNoAllergy('Zorbex', ['naproxen', 'pegaga']).unrecognisedDrugWords,
    ).toEqual(['pegaga']);
  });

  it.each([
    ['Zorbex', ['naproxen']],
    ['Ponstan', ['paracetamol']],
  ])('checks both %s and the named %j', (drug, ingredients) => {
    expect(
      checkAllergies({ allergies: 'NSAID', drug, ingredients }).outcome,
    ).toBe('warning');
  });
});

describe('for any input', () => {
  const options = { seed: 2027, numRuns: 300 };
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const anyName = fc.constantFrom(...medicineNames().map(({ name }) => name));

  it('never throws', () => {
    fc.assert(
      fc.property(
        anyText,
        anyText,
        fc.array(anyText),
        (allergies, drug, ingredients) => {
          checkAllergies({ allergies, drug, ingredients });
        },
      ),
      options,
    );
  });

  it('matches a listed name with itself, whatever else is listed', () => {
    fc.assert(
      fc.property(anyName, anyText, (name, noise) => {
        const check = checkAllergies({
          allergies: `${noise}, ${name}`,
          drug: `Tab ${name.toUpperCase()} 10mg`,
        });
        expect(check.outcome).toBe('warning');
      }),
      options,
    );
  });
});
