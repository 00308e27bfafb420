export const notes = {
  titles: {
    clinical: 'Clinical note',
    doctor: 'Doctor note',
    discharge: 'Discharge note',
  },
};
