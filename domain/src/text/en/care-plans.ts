export const carePlans = {
  closed: 'A nurse had already closed this goal.',
  taskRemoved: 'A nurse has taken this task out of the care plan.',
  unknownTask: 'A task is listed twice, or belongs to another goal.',
  review: 'Review {{day}}',
  repeats: {
    daily: 'Every day',
    weekdays: 'Every {{days}}',
    interval: 'Every {{every}} days',
  },
  outcomes: { achieved: 'Achieved', discontinued: 'Discontinued' },
  untickedBy: 'Unticked by {{name}} · {{when}}',
};
