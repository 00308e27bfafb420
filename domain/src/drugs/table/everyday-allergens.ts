import type { NameList } from './format.ts';
import type { ClassOrIngredient } from './sections.ts';

interface EverydayAllergens {
  names: NameList;
  sourceOf: readonly ClassOrIngredient[];
}

/**
 * Foods and surroundings, with any medicines that are made from them or their kin.
 * Lactose, gelatin and dyes are left out on purpose: the table lists no excipients, so
 * those allergies have to read "could not check".
 */
export const EVERYDAY_ALLERGENS: readonly EverydayAllergens[] = [
  { names: 'seafood, makanan laut', sourceOf: ['glucosamine', 'omega-3'] },
  {
    names: `shellfish, prawn, shrimp, crab, lobster, udang, ketam, belacan, cencaluk,
      squid, sotong, cockle, clam, oyster, kerang, siput`,
    sourceOf: ['glucosamine'],
  },
  {
    names:
      'fish, anchovy, anchovies, tuna, salmon, mackerel, ikan, ikan bilis, ikan tongkol, ikan masin, budu',
    sourceOf: ['omega-3'],
  },
  {
    names: 'peanut, groundnut, nut, kacang, kacang tanah, kekacang, soy, soya',
    sourceOf: ['arachis oil'],
  },
  {
    names: 'pork, porcine, babi, khinzir',
    sourceOf: ['heparins', 'pancreatin'],
  },
  { names: 'wool', sourceOf: ['lanolin'] },
  { names: 'coffee, kopi', sourceOf: ['caffeine'] },
  {
    names: `egg, telur, milk, cows milk, dairy, susu, tenusu, cheese, keju, bean,
      wheat, gandum, gluten, oat, corn, jagung, sesame, bijan, almond, cashew, chicken,
      ayam, duck, itik, beef, mutton, meat, daging, lembu, kambing, mushroom,
      cendawan, brinjal, terung, tomato, chilli, cili, garlic, onion, bawang,
      fruit, buah, durian, mango, mangga, pineapple, nanas, nenas, banana, pisang,
      papaya, betik, orange, oren, lemon, limau, strawberry, strawberries, kiwi,
      coconut, kelapa, santan, chocolate, coklat, honey, madu`,
    sourceOf: [],
  },
  {
    names: `dust, house dust, habuk, debu, mite, hama, pollen, debunga, grass,
      rumput, mould, smoke, asap, haze, jerebu, weather, cuaca, sejuk, cat,
      kucing, dog, anjing, animal, haiwan, fur, dander, feather, bulu, bee, lebah,
      wasp, sting, ant, semut, insect, serangga, cockroach, lipas, latex, rubber,
      getah, glove, plaster, adhesive, tape, micropore, nickel, perfume, minyak
      wangi, soap, sabun, detergent`,
    sourceOf: [],
  },
];
