import type { NameList } from './format.ts';
import type { ClassOrIngredient, DrugClass } from './sections.ts';

/** What staff call a class, besides its name in the table. */
export const CLASS_NAMES: Partial<Record<DrugClass, NameList>> = {
  penicillins: 'pcn',
  sulfonamides: 'sulfa',
};

/** Loose groups, which warn only when the allergy names the group itself. */
export const BROAD_GROUPS: Record<
  string,
  { names: NameList; members: readonly ClassOrIngredient[] }
> = {};
