import { expect, test } from 'vitest';
import { isOverdue, residentFrom } from './index.ts';

test.each([
  ['2027-02-28', true],
  ['2027-03-01', false],
  [null, false],
])(
  'on 1 March, a follow-up on %s is overdue: %s',
  (next_follow_up, overdue) => {
    expect(isOverdue({ next_follow_up }, '2027-03-01')).toBe(overdue);
  },
);

test('the resident form gets the birth date and gender from a MyKad number, and the caller as its contact', () => {
  const enquiry = {
    contact_name: 'Tan Li Wen',
    relationship: 'Daughter',
    phone: '012-345 6789',
    prospect_name: 'Tan Ah Kow',
    prospect_ic_no: '410403105123',
    prospect_status: 'homecare',
  };
  expect(residentFrom(enquiry, '2027-03-01')).toEqual({
    name: 'Tan Ah Kow',
    ic_no: '410403105123',
    dob: '1941-04-03',
    gender: 'male',
    status: 'homecare',
    emergency_contact: 'Tan Li Wen (Daughter), 012-345 6789',
  });
});
