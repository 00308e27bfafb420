export const residents = {
  notIdentityNumber: 'Enter an IC or passport number, in letters and digits.',
  duplicateIc: '{{name}} is already registered with this number.',
};
