import type { OrderFields } from '@santun/domain/medication';

export type SampleOrder = Omit<OrderFields, 'start'>;

const order = (
  drug: string,
  dose: string,
  times: string,
  more: Partial<SampleOrder> = {},
): SampleOrder => ({
  drug,
  dose,
  route: 'oral',
  times: times.split(' '),
  ...more,
});

const asNeeded = (
  drug: string,
  dose: string,
  indication: string,
  min_gap_hours: number,
  max_per_day: number,
  route: string = 'oral',
): SampleOrder => ({
  drug,
  dose,
  route,
  pattern: 'as_needed',
  indication,
  min_gap_hours,
  max_per_day,
});

const amlodipine = order('Amlodipine', '5 mg', '08:00');
const metformin = order('Metformin', '500 mg', '08:00 18:00', {
  instructions: 'After food',
});
const simvastatin = order('Simvastatin', '20 mg', '21:00');
const paracetamol = asNeeded('Paracetamol', '1 g', 'Pain or fever', 6, 4);

/** For a centre's residents in turn. None matches the allergies of whoever gets it. */
export const IN_HOUSE: SampleOrder[][] = [
  [amlodipine, metformin, simvastatin, paracetamol],
  [
    order('Clopidogrel', '75 mg', '08:00'),
    order('Madopar', '125 mg', '08:00 12:00 16:00 20:00'),
    paracetamol,
  ],
  [
    order('Mixtard', '12 units', '07:30 17:30', {
      route: 'subcutaneous',
      instructions: '30 minutes before the meal',
    }),
    order('Perindopril', '4 mg', '08:00'),
    asNeeded('Lactulose', '15 mL', 'Constipation', 12, 2),
  ],
  [
    order('Fentanyl', '12 mcg/h', '09:00', {
      route: 'patch',
      pattern: 'interval',
      every_days: 3,
      instructions: 'Remove the old patch first',
      override_reason:
        'Codeine caused nausea only. Agreed with the hospice doctor.',
    }),
    order('Omeprazole', '20 mg', '06:00'),
    paracetamol,
  ],
  [
    order('Tamsulosin', '400 mcg', '21:00'),
    asNeeded('Salbutamol', '2 puffs', 'Wheeze', 4, 4, 'inhaled'),
  ],
  [
    order('Alendronate', '70 mg', '06:00', {
      pattern: 'weekdays',
      weekdays: [1],
      instructions: 'With a full glass of water. Stay upright for 30 minutes.',
    }),
    order('Calcium carbonate', '500 mg', '12:00'),
  ],
  [order('Bisoprolol', '2.5 mg', '08:00'), order('Warfarin', '3 mg', '18:00')],
  [
    order('Donepezil', '10 mg', '21:00', { route: 'feeding_tube' }),
    order('Baclofen', '5 mg', '08:00 14:00 22:00', { route: 'feeding_tube' }),
  ],
  [
    amlodipine,
    order('Latanoprost', '1 drop, both eyes', '21:00', {
      route: 'eye',
      administered_by: 'self',
    }),
  ],
  [
    order('Methotrexate', '7.5 mg', '08:00', {
      pattern: 'weekdays',
      weekdays: [3],
    }),
    order('Folic acid', '5 mg', '08:00', {
      pattern: 'weekdays',
      weekdays: [1, 2, 4, 5, 6, 7],
    }),
    paracetamol,
  ],
];

export const AT_HOME: SampleOrder[] = [
  { ...amlodipine, administered_by: 'family' },
  { ...simvastatin, administered_by: 'self' },
];

export const STOPPED = order('Chlorphenamine', '4 mg', '21:00');
