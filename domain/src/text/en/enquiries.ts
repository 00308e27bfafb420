export const enquiries = {
  notPhone: 'Enter a phone number, such as 012-345 6789.',
  hasResident:
    'A resident was created from this enquiry, so it stays admitted.',
};
