export const vitals = {
  record: 'Record',
  recordVitals: 'Record vitals',
  amend: 'Amend reading',
  saved: 'Reading saved',
  latest: 'Latest: {{when}}',
  chartOf: 'Chart to show',
  readings: 'Readings',
  none: 'No vitals yet',
  noneHint: 'Record the first reading, and its charts start here.',
  noneHintReader: 'Readings appear here as caregivers and nurses record them.',
  takenEarlier: 'Taken earlier',
  takenAt: 'Taken at',
  taken: 'Taken: {{when}}',
  points: 'Score +{{points}}',
  scored: 'Points: {{scored}}.',
  missing: 'Not recorded, so the score may be higher: {{missing}}.',
  advice:
    'Scored on SpO2 scale {{scale}}. NEWS2 is advice: call a nurse whenever you are worried.',
  measures: {
    systolic: 'Systolic',
    diastolic: 'Diastolic',
    pulse: 'Pulse',
    spo2: 'SpO2',
    resp_rate: 'Respiratory rate',
    temp_c: 'Temperature',
    glucose_mmol: 'Blood glucose',
  },
  bloodPressure: 'Blood pressure',
  period: 'Period',
  periods: {
    day: '24 hours',
    week: '7 days',
    month: '30 days',
    quarter: '90 days',
    year: '1 year',
  },
  now: 'Now',
  noneInPeriod: 'Not measured in this period.',
  band: 'Normal band: {{low}} to {{high}} {{unit}}',
  systolicBand:
    'Systolic above, diastolic below. Normal systolic band: {{low}} to {{high}} {{unit}}',
  chartSummary: '{{sign}} chart. Lowest {{lowest}}, highest {{highest}}.',
  changeScale: 'Change',
  useScale: 'Use scale {{scale}}',
  scales: {
    usual: {
      use: 'The usual NEWS2 scale',
      question:
        'New readings will be scored on the usual scale. Earlier scores stay as they are.',
    },
    hypercapnic: {
      use: 'NEWS2 for a target of 88 to 92%',
      question:
        'Only for hypercapnic respiratory failure, where a doctor has set a target of 88 to 92%. It changes the NEWS2 of new readings. SpO2 below 92% is still flagged.',
    },
  },
  writes: {
    record: 'Vitals for {{name}}',
    amend: 'Amended vitals for {{name}}',
    strike: 'Vitals struck through for {{name}}',
  },
};
