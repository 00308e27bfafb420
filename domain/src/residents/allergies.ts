// The whole text must be one of these, so that "NKDA, but prawns" still alarms.
const STATES_NONE = new RegExp(
  `^(${[
    'nk[df]{0,2}a',
    '(nil|none)( known)?',
    '(no|nil)( known)?( drug| food| drug or food| food or drug)? allerg(y|ies)( known)?',
    '(tiada|takde|(tidak|tak) ada)(( sebarang)? (alahan|alergi)( ubat| makanan)?)?(( yang)? diketahui)?',
    'no|tidak',
    '(无|没有)(已知)?(药物|食物)?(过敏史?)?',
  ].join('|')})$`,
);

export function allergyState(
  allergies: string,
): 'not_recorded' | 'none_known' | 'allergic' {
  if (!allergies) return 'not_recorded';
  const words = allergies
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.。]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return STATES_NONE.test(words) ? 'none_known' : 'allergic';
}

/** A "none" in such a text, or under such a heading, says nothing of medicines. */
export function isOnlyAboutFood(text: string): boolean {
  return (
    /food|makanan|食物|\bnkfa\b/i.test(text) &&
    !/drug|\bmed|ubat|药|\bnk(d|df|m)?a\b/i.test(text)
  );
}
