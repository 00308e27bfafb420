export const amendments = {
  unchanged: 'Nothing has been changed.',
  nurseOnly:
    'Only a nurse can change this now. Its author can for two hours after recording it.',
  struck: 'This was struck through as entered in error, and cannot be changed.',
};
