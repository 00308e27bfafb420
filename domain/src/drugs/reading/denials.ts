import { mayNameSubstance, type Term } from './terms.ts';

// A clause is matched as lower-case words with "#" for each substance. Only
// these whole shapes deny an allergy, so any unforeseen wording still warns.
const NAMES = '(?:ubat )?#(?: (?:and|or|nor|dan|atau) #)*(?: drugs?)?';
const SUBJECT =
  '(?:(?:but|however|tapi|tetapi|namun|pt|patient|resident|pesakit|she|he|dia|is|has|also) )*';
const UNHARMED =
  '(?:(?:without|with no|no) (?:any )?(?:problem|issue|reaction)s?|(?:tanpa|tiada|takde) (?:sebarang )?(?:masalah|reaksi))';
const NO_TROUBLE = `(?: (?:well|fine|ok|sahaja|${UNHARMED}))?`;
// Having taken a drug denies nothing until the clause says that no harm came of it.
const TAKEN_UNHARMED = `(?:(?:previously )?(?:taken|took|takes|taking|used|had)|(?:pernah )?(?:makan|ambil|guna)) ${NAMES}(?: before| previously| in the past)? ${UNHARMED}`;

const UNMISTAKABLE_OPENINGS = [
  'not (?:allergic|allergy|sensitive) to',
  '(?:no|denies|denied) (?:known |any )?(?:drug )?(?:allergy|allergies|reactions?) (?:to|with)',
  'tolerates',
  'can (?:take|tolerate|have|use)',
].join('|');

const OPENINGS = [
  UNMISTAKABLE_OPENINGS,
  'tolerated|tolerating|tolerate|able to (?:take|tolerate)',
  '(?:ok|okay|fine) (?:with|on|dengan)',
  '(?:tiada|takde|bukan|(?:tidak|tak)(?: ada)?) (?:sebarang |sejarah )?(?:alah|alahan|alergi|alergik)(?: (?:kepada|pada|terhadap|dengan))?',
  'boleh (?:makan|ambil|guna|minum)',
].join('|');

const VERDICT =
  '(?:(?:is|are) )?(?:ok|okay|fine|(?:well )?tolerated|not allergic|(?:tak|tidak) alah|boleh(?: makan)?)';

const DENIAL = new RegExp(
  `^${SUBJECT}(?:(?:${OPENINGS}) ${NAMES}|(?:no|denies) (?:known )?${NAMES} allerg(?:y|ies)|# ${VERDICT}|${TAKEN_UNHARMED})${NO_TROUBLE}$`,
);
const RUN_ON_DENIAL = new RegExp(
  `# (?:and )?(?:${UNMISTAKABLE_OPENINGS}) (${NAMES})${NO_TROUBLE}$`,
);

/** The substances in a clause, less those that it says cause no trouble. */
export function undeniedSubstances(terms: readonly Term[]): Term[] {
  const substances = terms.filter(mayNameSubstance);
  const shape = terms
    .filter(term => term.kind !== 'salt')
    .map(term => (mayNameSubstance(term) ? '#' : term.written.toLowerCase()))
    .join(' ');
  if (DENIAL.test(shape)) return [];

  const deniedCount = RUN_ON_DENIAL.exec(shape)?.[1]?.match(/#/g)?.length ?? 0;
  return substances.slice(0, substances.length - deniedCount);
}
