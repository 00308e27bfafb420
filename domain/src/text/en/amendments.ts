export const amendments = {
  unchanged: 'Nothing has been changed.',
  nurseOnly:
    'Only a nurse can change this now. Its author can for two hours after recording it.',
  struck: 'This was struck through as entered in error, and cannot be changed.',
  kinds: { correction: 'Amended', strike: 'Entered in error' },
  because: 'Reason: {{reason}}',
  before: 'Before this change',
  syncedLater: 'Synced later: {{when}}',
  clockSlow: "The phone's clock was {{by}} slow. The time shown is corrected.",
  clockFast: "The phone's clock was {{by}} fast. The time shown is corrected.",
};
