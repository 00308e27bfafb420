export const sync = {
  offline: 'Offline',
  connecting: 'Connecting. Lists may be out of date',
  waiting_one: '1 record waiting',
  waiting_other: '{{count}} records waiting',
  rejected_one: '1 record needs your attention',
  rejected_other: '{{count}} records need your attention',
  unsent: 'Unsent records',
  offlineHint:
    'Carry on recording. Care records and clocking stay on this device and are sent, in order, when the connection returns. Other changes need a connection.',
  waitingHint: 'These are tried again by themselves.',
  needsSignIn:
    'This is sent when {{name}} signs in on this device. If they cannot, a nurse can discard it and record it afresh.',
  elsewhere_one: 'This device also holds 1 unsent record of another centre.',
  elsewhere_other:
    'This device also holds {{count}} unsent records of other centres.',
  sendNow: 'Send now',
  fix: 'Fix',
  keptBeside:
    "This report is kept in the dose's history. Do not record it again.",
  understood: 'Got it',
  allSent: 'Everything has been sent',
  allSentHint: 'Records made offline wait here until the server has them.',
  discardTitle: 'Discard this record?',
  discardHint: 'It is removed from this device, and cannot be brought back.',
  toReview: 'Records to review',
  toReviewHint:
    "These reached the server after their author's access had ended or changed. Accepting one puts it on the chart under the author's name.",
  noneToReview: 'Nothing to review',
  noneToReviewHint:
    "Records that arrive after their author's access has ended or changed wait here for a nurse.",
  accept: 'Accept',
  accepted: 'Added to the chart',
  decline: 'Decline',
  declineTitle: 'Decline this record',
  reason: 'Reason',
};
