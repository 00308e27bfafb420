export const residents = {
  notIdentityNumber: 'Enter an IC or passport number, in letters and digits.',
  duplicateIc: '{{name}} is already registered with this number.',
  alreadyAdmitted: '{{name}} has already been admitted from this enquiry.',
  photoTooLarge: 'Use a photo of {{max}} KB or less.',
  alreadyAway: '{{name}} is already marked as away.',
  notAway: '{{name}} is not marked as away.',
  isInactive: '{{name}} is inactive. Readmit them first.',
  beforeAdmission: 'This is before their admission date.',
  beforeLastReturn: 'This is before they last came back.',
  beforeDeparture: 'This is before they went away.',
  absencesOverlap: 'These times overlap another time away.',
  reviewAfter: {
    hospital: '{{name}} is back from hospital.',
    home_leave: '{{name}} is back from home leave.',
    readmission: '{{name}} has been readmitted.',
  },
};
