export const dailyCare = {
  writes: {
    record: 'Daily care for {{name}}',
    amend: 'Amended daily care for {{name}}',
    strike: 'Daily care struck through for {{name}}',
  },
};
