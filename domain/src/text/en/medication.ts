export const medication = {
  repeatedTime: 'List each time once.',
  timeHasPassed: 'This time has passed. Enter the present time or a later one.',
  allergyWarning:
    '{{drug}} matches a recorded allergy: {{allergens}}. Give a reason to go ahead.',
  confirmRhythm:
    'This medicine is usually taken once a week. Change how often it is given, or confirm it at the end of the form.',
  orderStopped: 'This order has been stopped.',
  residentInactive: 'Readmit this resident before ordering for them.',
  notAsNeeded: 'This order is not an as-needed one.',
  reasonNeeded: 'Give a reason.',
  amendmentReasonNeeded: 'Say why the record is being changed.',
  lateReasonNeeded: 'This is over 60 minutes late. Give a reason.',
  earlyReasonNeeded: 'This is over 60 minutes early. Give a reason.',
  warningReasonNeeded: 'Say why it is given despite the warning.',
  givenBeforeOrder: 'This is long before the medicine was ordered.',
  nothingToStrike: 'Nothing has been recorded for this dose.',
  onlyNurseAmends:
    'Only a nurse can change this record, or its author within 2 hours.',
  alreadyRecorded: {
    given:
      '{{name}} already recorded this dose as given at {{time}}. Their record stands, and yours is kept beside it.',
    refused:
      '{{name}} already recorded this dose as refused at {{time}}. Their record stands, and yours is kept beside it.',
    held: '{{name}} already recorded this dose as held at {{time}}. Their record stands, and yours is kept beside it.',
    missed:
      '{{name}} already recorded this dose as missed at {{time}}. Their record stands, and yours is kept beside it.',
    entered_in_error:
      '{{name}} marked this dose as entered in error at {{time}}. That stands, and your record is kept beside it.',
  },
  concerns: {
    double_dose: 'Possible double dose',
    disputed: 'Records disagree',
    allergy: 'Given despite an allergy match',
    order_stopped: 'Order stopped',
    order_changed: 'Order changed',
    resident_absent: 'Resident recorded as absent',
    too_close: 'Too close to another dose',
    too_soon: 'Within the minimum gap',
    over_maximum: 'Over the 24-hour maximum',
    late_amendment: 'Change arrived after the 2 hours',
  },
  alerts: {
    record: "Check {{name}}'s record of {{drug}} for {{resident}}.",
    allergy: '{{resident}} has an active order that matches their allergies.',
    allergyMatch: '{{drug}}: {{allergens}}',
    missed_one: '{{ward}}: nothing is recorded for 1 dose ({{at}}).',
    missed_other: '{{ward}}: nothing is recorded for {{count}} doses ({{at}}).',
    homecare: 'Homecare',
  },
};
