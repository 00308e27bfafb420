export const amendments = {
  history: 'History',
  recorded: 'Recorded',
  amend: 'Amend',
  reason: 'Reason for the change',
  reasonHint: 'The earlier version stays in the history.',
  strike: 'Strike through',
  strikeTitle: 'Entered in error?',
  strikeHint:
    'It stays in the record, struck through, with your name and reason. This cannot be undone.',
  strikeReason: 'What was wrong',
  askNurse:
    'You can change your own record for two hours. Ask a nurse to correct this one.',
  standing: 'Saving will replace what it says now',
  refused: 'A change made on this device was not accepted',
  partialList:
    'The full history could not be loaded. This is only what is on this device.',
};
