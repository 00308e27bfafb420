export const sync = {
  held: 'Records by {{name}} arrived after their access had ended or changed. They are not on the chart until a nurse accepts them.',
};
