import type { ClassOrIngredient } from './sections.ts';

/** An allergy to anything in a row warns for the rest. Rows do not chain. */
export const CROSS_REACTIONS: readonly (readonly ClassOrIngredient[])[] = [
  ['penicillins', 'cephalosporins', 'carbapenems', 'beta-lactamase inhibitors'],
  ['salicylates', 'NSAIDs', 'metamizole'],
  ['salicylates', 'mesalazine', 'sulfasalazine'],
  [
    'carbamazepine',
    'oxcarbazepine',
    'eslicarbazepine',
    'phenytoin',
    'lamotrigine',
    'barbiturates',
  ],
  ['carbamazepine', 'tricyclics'],
  ['ACE inhibitors', 'angiotensin receptor blockers', 'sacubitril'],

  // The evidence for these is weak, but product labels carry the warning.
  ['sulfonamides', 'carbonic anhydrase inhibitors'],
  ['sulfonamides', 'celecoxib', 'parecoxib'],
  ['sulfonamides', 'dapsone'],
  ['sulfonamides', 'loop diuretics', 'thiazides'],
  ['sulfonamides', 'sulfonylureas'],
  ['sulfonamides', 'zonisamide'],
  // People say "sulfa" and "sulphur" for one another.
  ['sulfonamides', 'sulfur'],

  // One is a metabolite, salt or close relative of the other.
  ['aminoquinolines', 'quinine'],
  ['amiodarone', 'iodine compounds'],
  ['amisulpride', 'sulpiride'],
  ['cinnarizine', 'flunarizine'],
  ['diphenhydramine', 'dimenhydrinate'],
  ['loratadine', 'desloratadine'],
  ['opioids', 'diphenoxylate'],
  ['risperidone', 'paliperidone'],
  ['zinc', 'zinc oxide', 'calamine'],
];
