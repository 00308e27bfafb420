import { AIRWAYS } from './airways.ts';
import { BRAIN_AND_NERVES } from './brain-and-nerves.ts';
import { GUT_AND_BLADDER } from './gut-and-bladder.ts';
import { HEART_AND_BLOOD } from './heart-and-blood.ts';
import { HORMONES } from './hormones.ts';
import { INFECTION } from './infection.ts';
import { PAIN_AND_JOINTS } from './pain-and-joints.ts';
import { SKIN_AND_EYES } from './skin-and-eyes.ts';
import { SUPPLEMENTS } from './supplements.ts';

export const SECTIONS = [
  AIRWAYS,
  BRAIN_AND_NERVES,
  GUT_AND_BLADDER,
  HEART_AND_BLOOD,
  HORMONES,
  INFECTION,
  PAIN_AND_JOINTS,
  SKIN_AND_EYES,
  SUPPLEMENTS,
] as const;

type KeysOfEach<Union> = Union extends unknown ? keyof Union : never;
type ValuesOfEach<Union> = Union extends unknown ? Union[keyof Union] : never;
type AnySection = (typeof SECTIONS)[number];

/** An ingredient's canonical name. Callers store these, so never rename one. */
export type Ingredient = KeysOfEach<ValuesOfEach<AnySection>>;

export type DrugClass = Exclude<KeysOfEach<AnySection>, 'unclassed'>;

export type ClassOrIngredient = DrugClass | Ingredient;
