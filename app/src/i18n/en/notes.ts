export const notes = {
  add: 'Add note',
  amend: 'Amend note',
  saved: 'Note saved',
  forHandover: 'For handover',
  forHandoverHint: 'The next shift will see this note.',
  type: 'Type',
  body: 'Note',
  types: { clinical: 'Clinical', doctor: 'Doctor', discharge: 'Discharge' },
  prompts: {
    clinical: 'What you saw, what you did and who you told',
    doctor: "The doctor's name, findings and orders",
    discharge: 'Where from or to, condition, medicines and follow-up',
  },
  none: {
    all: 'No notes yet',
    clinical: 'No clinical notes',
    doctor: 'No doctor notes',
    discharge: 'No discharge notes',
  },
  noneHint: {
    clinical: 'Caregivers and nurses note here what they see and do.',
    doctor: "A nurse adds one after a doctor's visit or call.",
    discharge:
      'A nurse adds one when the resident leaves, or returns from hospital.',
  },
  writes: {
    record: 'Note for {{name}}',
    amend: 'Amended note for {{name}}',
    strike: 'Note struck through for {{name}}',
  },
};
