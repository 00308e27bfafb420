export const roster = {
  tooLong: 'A shift lasts {{hours}} hours at most.',
  notStaff: 'Choose someone who works at this centre.',
  overlap:
    '{{name}} already has a shift from {{start_time}} to {{end_time}} on {{day}}.',
  overlapElsewhere:
    'This person has a shift at another centre that overlaps this one on {{day}}.',
  published: 'Your shifts for the week of {{day}} are ready.',
  added: 'You have a new shift on {{day}}, from {{start}} to {{end}}.',
  changed:
    'Your shift on {{day}} has changed. It is from {{start}} to {{end}}.',
  removed: 'You no longer work on {{day}} from {{start}} to {{end}}.',
  ward: '{{ward}}',
};
