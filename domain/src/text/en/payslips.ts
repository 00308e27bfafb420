export const payslips = {
  ready: 'Your payslip for {{month}} is ready to open.',
  corrected: 'Your payslip for {{month}} has been replaced with a new one.',
  notStaff: 'Choose someone who works at this centre.',
  alreadyPublished:
    'This payslip is already published. Withdraw it, and upload it for the right person.',
  changed: 'Someone else changed these files. Check them again.',
  tooManyWaiting: 'Publish or remove the files that are waiting first.',
  obstacles: {
    unassigned: 'Choose whose this file is, or remove it.',
    doubled: 'Two files are for this person. Remove or reassign one.',
  },
};
