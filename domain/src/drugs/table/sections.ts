import { HORMONES } from './hormones.ts';
import { INFECTION } from './infection.ts';
import { PAIN_AND_JOINTS } from './pain-and-joints.ts';

export const SECTIONS = [HORMONES, INFECTION, PAIN_AND_JOINTS] as const;

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never;
type ValuesOfEach<Union> = Union extends unknown ? Union[keyof Union] : never;
type AnySection = (typeof SECTIONS)[number];

/** An ingredient's canonical name. Callers store these, so never rename one. */
export type Ingredient = KeysOfEach<ValuesOfEach<AnySection>>;

export type DrugClass = Exclude<KeysOfEach<AnySection>, 'unclassed'>;

export type ClassOrIngredient = DrugClass | Ingredient;
