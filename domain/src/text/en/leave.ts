export const leave = {
  types: {
    annual: 'Annual leave',
    sick: 'Sick leave',
    hospitalisation: 'Hospitalisation leave',
    maternity: 'Maternity leave',
    paternity: 'Paternity leave',
    compassionate: 'Compassionate leave',
    unpaid: 'Unpaid leave',
  },
  tooLong: 'Ask for {{max}} days or fewer at a time.',
  inPast:
    'Leave cannot start in the past. Ask an administrator to record those days as an absence.',
  absenceNotBegun:
    'An absence starts today or earlier. For later days, the person applies for leave.',
  overlaps:
    'These dates overlap leave from {{from}} to {{to}}, which is pending or approved.',
  overlapsElsewhere:
    'These dates overlap leave from {{from}} to {{to}}, which is pending or approved at another centre.',
  otherYear: 'Use a date in {{year}}.',
};
