import type { Section } from './format.ts';

export const SUPPLEMENTS = {
  'vitamin D analogues': {
    alfacalcidol: 'One-Alpha',
    calcitriol: 'Rocaltrol',
    colecalciferol: 'cholecalciferol, vitamin d, vitamin d3, vit d, vit d3, d3',
    ergocalciferol: 'vitamin d2',
  },
  unclassed: {
    'aluminium hydroxide': '',
    'ascorbic acid': 'ascorbate, vitamin c, vit c',
    calcium: 'kalsium, calcium carbonate, calcium lactate, caco3',
    'coenzyme Q10': 'coq10, ubidecarenone',
    'folic acid': 'asid folik, folate',
    ginkgo: 'ginkgo biloba, Tanakan',
    ginseng: '',
    glucose: 'dextrose, glukosa',
    inulin: '',
    iron: 'ferrous, ferric, zat besi, iron polymaltose, iron sucrose, Maltofer, Venofer',
    magnesium: 'magnesium hydroxide, magnesium trisilicate, milk of magnesia',
    nicotinamide: 'niacinamide',
    'omega-3': 'fish oil, cod liver oil, minyak ikan, Omacor',
    phytomenadione: 'vitamin k, vitamin k1, vit k, Konakion',
    potassium:
      'kalium, potassium chloride, potassium citrate, kcl, Slow-K, Span-K',
    pyridoxine: 'pyridoxol, vitamin b6, vit b6, b6',
    retinol: 'vitamin a, vit a',
    riboflavin: 'vitamin b2, vit b2',
    thiamine: 'vitamin b1, vit b1, b1',
    tocopherol: 'vitamin e, vit e',
    'vitamin B12':
      'cyanocobalamin, hydroxocobalamin, mecobalamin, methylcobalamin, vit b12, b12, Methycobal',
    zinc: '',
  },
} satisfies Section;
