export const payslips = {
  title: 'Payslips',
  payslip: 'Payslip',
  issued: 'Issued: {{when}}',
  none: 'No payslips yet',
  noneHint: 'You will get an alert when the office publishes one.',
  staffTitle: 'Staff payslips',
  upload: 'Upload payslips',
  uploadMore: 'Add more',
  uploadFor: 'Upload a payslip for {{name}}',
  uploadHint:
    "Choose all of the month's PDFs together. Each is matched by the staff number or full name in its file name, and you check them before staff see any.",
  uploading: 'Uploading {{number}} of {{total}}',
  rejected_one: 'One file was not uploaded',
  rejected_other: '{{count}} files were not uploaded',
  unclear_one:
    'One file cannot be published yet. Tap it to say whose it is, or to remove it.',
  unclear_other:
    '{{count}} files cannot be published yet. Tap each to say whose it is, or to remove it.',
  checkHint:
    'Check that each file is with the right person. Staff see nothing until you publish.',
  standings: {
    unmatched: 'Matches nobody',
    ambiguous: 'Matches several people',
    former: 'For someone who has left',
    doubled: 'Two files for this person',
    replacing: 'Replaces the published one',
    ready: 'Ready to publish',
    missing: 'No payslip yet',
    published: 'Published',
  },
  anotherMonth: 'Named for another month',
  whose: 'Whose payslip is this?',
  open: 'Open PDF',
  replace: 'Replace with another file',
  publish: 'Publish',
  publishTotal: 'Publish {{total}}',
  publishQuestion_one: 'Publish one payslip for {{month}}?',
  publishQuestion_other: 'Publish {{count}} payslips for {{month}}?',
  publishHint: 'Each person is told, and can open only their own.',
  replaceHint_one:
    'This replaces one payslip that is already published, and deletes its file. Each person is told.',
  replaceHint_other:
    'This replaces {{count}} payslips that are already published, and deletes their files. Each person is told.',
  removal: {
    action: 'Remove',
    question: 'Remove this file?',
    hint: 'It has not been published. You can upload it again.',
  },
  withdrawal: {
    action: 'Withdraw',
    question: 'Withdraw this payslip?',
    hint: 'It leaves their list at once and the file is deleted. They may already have opened it.',
  },
};
