export const INCIDENT_KINDS = [
  'fall',
  'wound',
  'medication_error',
  'other',
] as const;
export type IncidentKind = (typeof INCIDENT_KINDS)[number];

export const INCIDENT_PLACES = [
  'bedroom',
  'bathroom',
  'dining_room',
  'lounge',
  'corridor',
  'outdoors',
  'own_home',
  'elsewhere',
] as const;
export type IncidentPlace = (typeof INCIDENT_PLACES)[number];

export const HARMS = ['none', 'minor', 'serious', 'unsure'] as const;
export type Harm = (typeof HARMS)[number];

/** What can be said of each kind with a tap. */
export const CIRCUMSTANCES = {
  fall: [
    'unwitnessed',
    'hit_head',
    'from_bed',
    'from_chair',
    'walking',
    'during_transfer',
    'wet_floor',
  ],
  wound: ['skin_tear', 'bruise', 'pressure_injury', 'cut', 'burn'],
  medication_error: [
    'wrong_resident',
    'wrong_drug',
    'wrong_dose',
    'wrong_time',
    'not_given',
    'given_twice',
  ],
  other: [
    'choking',
    'went_missing',
    'aggression',
    'equipment',
    'staff_hurt',
    'visitor_hurt',
  ],
} as const satisfies Record<IncidentKind, readonly string[]>;
export type Circumstance = (typeof CIRCUMSTANCES)[IncidentKind][number];

/** What is usually done about each kind. */
export const ACTIONS = {
  fall: [
    'checked',
    'not_moved',
    'helped_up',
    'first_aid',
    'vitals_taken',
    'watching',
    'sent_to_hospital',
  ],
  wound: [
    'first_aid',
    'dressed',
    'repositioned',
    'watching',
    'sent_to_hospital',
  ],
  medication_error: ['vitals_taken', 'watching', 'sent_to_hospital'],
  other: ['made_safe', 'checked', 'first_aid', 'watching', 'sent_to_hospital'],
} as const satisfies Record<IncidentKind, readonly string[]>;
export type IncidentAction = (typeof ACTIONS)[IncidentKind][number];

/** Who can be told. */
export const PARTIES = [
  'nurse',
  'doctor',
  'family',
  'management',
  'ambulance',
  'authorities',
] as const;
export type Party = (typeof PARTIES)[number];
