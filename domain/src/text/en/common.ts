export const common = {
  notRecorded: 'Not recorded',
  hours: '{{hours}} h',
  minutes: '{{minutes}} min',
};
