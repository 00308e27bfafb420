import { groupBy, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { checkAllergies, ingredientsOf } from '../index.ts';
import { lexiconEntries } from '../reading/lexicon.ts';
import { ingredientRows, medicineNames } from './catalogue.ts';

const ingredients = ingredientRows().map(row => row.ingredient);

describe('the drug table', () => {
  it('lists at least 300 ingredients, each once', () => {
    expect(ingredients.length).toBeGreaterThanOrEqual(300);
    expect(uniq(ingredients)).toEqual(ingredients);
  });

  it('makes combinations only of listed ingredients', () => {
    const used = medicineNames().flatMap(entry => entry.ingredients);
    expect(used.filter(name => !ingredients.includes(name))).toEqual([]);
  });

  it('lets no name claim two unrelated things', () => {
    // A class may be named after one of its members, as heparins are.
    const claims = lexiconEntries().filter(
      ({ name, meaning }) =>
        !(
          meaning.kind === 'group' &&
          meaning.members.includes(ingredientsOf(name)[0])
        ),
    );
    const contested = Object.values(groupBy(claims, entry => entry.key))
      .filter(
        entries =>
          uniq(entries.map(entry => JSON.stringify(entry.meaning))).length > 1,
      )
      .map(entries => entries.map(entry => entry.name));
    expect(contested).toEqual([]);
  });

  it('knows every name and matches it with itself', () => {
    const failing = medicineNames().filter(({ name, ingredients }) => {
      const check = checkAllergies({ allergies: name, drug: name });
      return (
        check.drugRecognition !== 'known' ||
        check.matches.map(match => match.ingredient).join() !==
          ingredients.join()
      );
    });
    expect(failing).toEqual([]);
  });
});
