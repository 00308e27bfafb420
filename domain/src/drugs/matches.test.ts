import { describe, expect, it } from 'vitest';
import { checkAllergies } from './index.ts';

const MATCHES = {
  same_ingredient: [
    ['Amoxicillin', 'Curam 1g'],
    ['aspirin', 'T. Cardiprin 100mg OD'],
    ['ASA', 'Co-Plavix'],
    ['Bactrim', 'Sulphamethoxazole/Trimethoprim 480mg'],
    ['Septrin', 'trimethoprim 100mg'],
    ['Panadol', 'Ultracet 1 tab TDS'],
    ['PCM', 'acetaminophen'],
    ['alah kodein', 'Panadeine'],
    ['CBZ (HLA-B*15:02 positive)', 'Tegretol 200'],
    ['frusemide', 'IV furosemide'],
    ['metformin', 'Janumet XR 100/1000'],
    ['Maxolon', 'metoclopramide'],
    ['Flagyl', 'metronidazol'],
    ['Piriton', 'klorfeniramin'],
    ['HCTZ', 'Micardis Plus'],
    ['neomycin', 'Betnovate N cream'],
    ['caffeine', 'Panadol Extra'],
    ['asid mefenamik', 'Ponstan'],
    ['natrium diklofenak', 'Voltaren Emulgel'],
    ['siprofloksasin', 'Ciprobay'],
    ['asprin', 'Glyprin'],
    ['allopurinal', 'Zyloric'],
    ['tramadol', 'Tramdol 50mg'],
    ['amoxicillin', 'amoxicillin500mg'],
    ['amoxicillin', 'CapAmoxicillin'],
    ['ceftria', 'Rocephin'],
    ['vit B-12', 'Neurobion'],
  ],
  same_class: [
    ['penicillin', 'C. Amoxycillin 250mg'],
    ['pcn', 'Augmentin 1g BD'],
    ['PENICILLINS', 'phenoxymethylpenicillin'],
    ['penisilin', 'Unasyn'],
    ['pencillin', 'cloxacillin'],
    ['penicillinallergy', 'Tazocin'],
    ['penicillin', 'ticarcillin'],
    ['Amoxil', 'Penicillin 250mg'],
    ['β-lactam', 'meropenem'],
    ['cephalosporin', 'Zinnat'],
    ['sulpha', 'Co-Trimoxazole'],
    ['ubat sulfa', 'cotrimoxazole'],
    ['sulfur drugs', 'SSD cream'],
    ["NSAID's", 'diclofenac sodium'],
    ['NSIAD', 'Arcoxia'],
    ['Ponstan', 'Synflex'],
    ['opiates', 'Tramadol HCl'],
    ['morphine', 'DF 118'],
    ['erythromycin', 'Klacid MR'],
    ['ACE-I cough', 'Coversyl'],
    ['enalapril', 'perindopril'],
    ['beta-blockers', 'Cosopt eye drops'],
    ['calcium channel blocker', 'Norvasc'],
    ['nitrate', 'GTN 0.5mg'],
    ['iodine', 'Betadine'],
    ['Stemetil', 'Phenergan'],
    ['antibiotik', 'cefuroxime'],
    ['ubat tahan sakit', 'Celebrex'],
  ],
  cross_reaction: [
    ['penicillin', 'cephalexin'],
    ['ampicillin', 'Invanz'],
    ['Rocephin', 'amoxicillin'],
    ['aspirin', 'Brufen'],
    ['NSAIDs', 'Cardiprin'],
    ['phenytoin', 'carbamazepine'],
    ['perindopril', 'losartan'],
    ['sulfa', 'Lasix'],
    ['sulphur', 'Bactrim'],
    ['udang', 'glucosamine'],
  ],
  same_name: [
    ['Zorbex', 'T. Zorbex 10mg'],
    ['alah tongkat ali', 'Kapsul Tongkat Ali'],
    ['palbociclib', 'palbocilib'],
    ['当归', '当归'],
    ['honey', 'honey dressing'],
  ],
};

const UNRELATED = [
  ['sulfa drugs', 'salbutamol sulphate'],
  ['sulpha', 'ferrous sulfate'],
  ['penicillin', 'Zithromax'],
  ['erythromycin', 'gentamicin eye drops'],
  ['diclofenac sodium', 'sodium valproate'],
  ['losartan potassium', 'Slow K'],
  ['atorvastatin calcium', 'calcium carbonate'],
  ['calcium channel blockers', 'calcium lactate'],
  ['nitrates', 'miconazole nitrate cream'],
  ['metronidazole', 'omeprazole'],
  ['statins', 'nystatin'],
  ['hydroxyzine', 'hydralazine'],
  ['carbimazole', 'carbamazepine'],
  ['chlorpromazine', 'chlorpheniramine'],
  ['Losec', 'Lasix'],
  ['morphine', 'apomorphine'],
  ['mefenamic acid', 'folic acid'],
  ['aspirin', 'Panadol'],
  ['caffeine', 'Panadol'],
  ['vitamin C', 'vitamin D3'],
  ['antibiotics', 'furosemide'],
  ['gliclazide', 'celecoxib'],
  ['penicillin as a child', 'aspirin'],
  ['milk', 'milk of magnesia'],
  ['codeine tablets', 'senna tablets'],
];

describe.each(Object.entries(MATCHES))('%s', (reason, cases) => {
  it.each(cases)('%s with %s', (allergies, drug) => {
    expect(checkAllergies({ allergies, drug }).matches[0]?.reason).toBe(reason);
  });
});

describe('unrelated names', () => {
  it.each(UNRELATED)('%s with %s', (allergies, drug) => {
    expect(checkAllergies({ allergies, drug }).outcome).toBe('no_match');
  });
});
