export const handover = {
  notStarted: 'This shift has not started yet.',
};
