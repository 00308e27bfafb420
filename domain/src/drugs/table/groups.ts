import type { NameList } from './format.ts';
import type { ClassOrIngredient, DrugClass } from './sections.ts';

interface BroadGroup {
  names: NameList;
  members: readonly ClassOrIngredient[];
}

/** What staff call a class, besides its name in the table. */
export const CLASS_NAMES: Partial<Record<DrugClass, NameList>> = {
  'ACE inhibitors':
    'ace, acei, ace-i, perencat ace, angiotensin converting enzyme inhibitor',
  'angiotensin receptor blockers':
    'arb, sartan, angiotensin ii receptor blocker',
  'azole antifungals': 'azole, imidazole',
  benzodiazepines: 'benzo, bzd',
  'beta blockers': 'b-blocker, β-blocker, penyekat beta',
  cephalosporins: 'ceph, cephalo',
  corticosteroids: 'steroid, cortisone, glucocorticoid',
  gliflozins: 'sglt2, sglt2 inhibitor',
  gliptins: 'dpp4, dpp4 inhibitor',
  'H2 blockers': 'h2 antagonist',
  heparins: 'lmwh',
  'iodine compounds': 'iodine',
  nitrates: 'isosorbide',
  NSAIDs: `oains, anti-inflammatory, anti-inflammatories, anti-radang,
    non-steroidal, non-steroidal anti-inflammatory, anti-radang bukan steroid,
    coxib, cox-2, cox-2 inhibitor`,
  opioids: 'opiate, opiod, narcotic',
  penicillins: 'pcn, pnc, aminopenicillin',
  'proton pump inhibitors': 'ppi',
  quinolones: 'fluoroquinolone',
  sulfonamides: 'sulfa, sulfur drug, ubat sulfur',
  thiazides: 'thiazide diuretic',
  tricyclics: 'tca, tricyclic antidepressant',
};

/** Loose groups, whose members do not warn for one another. */
export const BROAD_GROUPS: Record<string, BroadGroup> = {
  antacids: {
    names: 'antasid',
    members: ['aluminium hydroxide', 'magnesium', 'alginate'],
  },
  antibiotics: {
    names: 'abx',
    members: [
      'penicillins',
      'cephalosporins',
      'carbapenems',
      'macrolides',
      'quinolones',
      'tetracyclines',
      'aminoglycosides',
      'sulfonamides',
      'glycopeptides',
      'lincosamides',
      'nitroimidazoles',
      'polymyxins',
      'rifamycins',
      'bacitracin',
      'chloramphenicol',
      'cycloserine',
      'dapsone',
      'ethambutol',
      'fosfomycin',
      'fusidic acid',
      'gramicidin',
      'isoniazid',
      'linezolid',
      'mupirocin',
      'nitrofurantoin',
      'pyrazinamide',
      'trimethoprim',
    ],
  },
  anticonvulsants: {
    names: 'antiepileptic, ubat sawan',
    members: [
      'barbiturates',
      'gabapentinoids',
      'carbamazepine',
      'eslicarbazepine',
      'lacosamide',
      'lamotrigine',
      'levetiracetam',
      'oxcarbazepine',
      'phenytoin',
      'topiramate',
      'valproate',
      'zonisamide',
    ],
  },
  antifungals: {
    names: 'antikulat',
    members: [
      'azole antifungals',
      'polyene antifungals',
      'griseofulvin',
      'terbinafine',
      'tolnaftate',
    ],
  },
  antihistamines: {
    names: '',
    members: [
      'alkylamine antihistamines',
      'piperazine antihistamines',
      'bilastine',
      'cinnarizine',
      'desloratadine',
      'dimenhydrinate',
      'diphenhydramine',
      'fexofenadine',
      'ketotifen',
      'loratadine',
      'olopatadine',
      'promethazine',
    ],
  },
  'beta-lactams': {
    names: 'b-lactam, β-lactam',
    members: [
      'penicillins',
      'cephalosporins',
      'carbapenems',
      'beta-lactamase inhibitors',
    ],
  },
  'blood thinners': {
    names: 'anticoagulant, antiplatelet, cair darah',
    members: [
      'factor Xa inhibitors',
      'heparins',
      'thienopyridines',
      'aspirin',
      'cilostazol',
      'dabigatran',
      'dipyridamole',
      'fondaparinux',
      'ticagrelor',
      'warfarin',
    ],
  },
  'calcium channel blockers': {
    names: 'ccb, calcium antagonist, calcium blocker',
    members: ['dihydropyridines', 'diltiazem', 'verapamil'],
  },
  diuretics: {
    names: '',
    members: [
      'loop diuretics',
      'thiazides',
      'acetazolamide',
      'amiloride',
      'eplerenone',
      'spironolactone',
    ],
  },
  'local anaesthetics': {
    names: 'local anaesthesia, bius setempat',
    members: ['amide anaesthetics', 'ester anaesthetics'],
  },
  painkillers: {
    names: 'analgesic, tahan sakit, penahan sakit',
    members: ['NSAIDs', 'opioids', 'salicylates', 'metamizole', 'paracetamol'],
  },
  'B vitamins': {
    names: 'vitamin b, vit b',
    members: [
      'nicotinamide',
      'pyridoxine',
      'riboflavin',
      'thiamine',
      'vitamin B12',
    ],
  },
  vitamins: {
    names: 'multivitamin, multivite, mvt',
    members: [
      'vitamin D analogues',
      'ascorbic acid',
      'folic acid',
      'nicotinamide',
      'pyridoxine',
      'retinol',
      'riboflavin',
      'thiamine',
      'tocopherol',
      'vitamin B12',
    ],
  },
};
