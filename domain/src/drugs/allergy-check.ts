import { findMatches, type AllergyMatch } from './matches.ts';
import { readAllergies } from './reading/allergy-text.ts';
import {
  readDrug,
  type DrugEntry,
  type DrugRecognition,
} from './reading/drug-text.ts';

interface AllergyQuery extends DrugEntry {
  /** The resident's allergies as staff wrote them. */
  allergies: string;
}

export interface AllergyCheck {
  /**
   * The headline. A `warning` can have gaps too, and `no_match` says only that
   * the table links nothing in the two texts: never word it as "safe".
   */
  outcome: 'warning' | 'could_not_check' | 'no_match';
  matches: AllergyMatch[];
  /** False for a blank, which reads "not recorded" and never "none". */
  allergiesRecorded: boolean;
  unrecognisedAllergies: string[];
  /** Unless `known`, ask the nurse to name the ingredients. */
  drugRecognition: DrugRecognition;
  unrecognisedDrugWords: string[];
}

export function checkAllergies(query: AllergyQuery): AllergyCheck {
  const allergies = readAllergies(query.allergies);
  const drug = readDrug(query);
  const matches = findMatches(allergies.allergens, drug.terms);
  const readEverything =
    allergies.recorded &&
    allergies.unrecognised.length === 0 &&
    drug.recognition === 'known';
  const outcomeWithoutMatch = readEverything ? 'no_match' : 'could_not_check';

  return {
    outcome: matches.length > 0 ? 'warning' : outcomeWithoutMatch,
    matches,
    allergiesRecorded: allergies.recorded,
    unrecognisedAllergies: allergies.unrecognised,
    drugRecognition: drug.recognition,
    unrecognisedDrugWords: drug.unrecognised,
  };
}
