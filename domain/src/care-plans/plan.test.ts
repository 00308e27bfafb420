import { expect, test } from 'vitest';
import { isReviewOverdue, progressOf } from './plan.ts';

test.each([
  [[], 0],
  [[true, false, false], 33],
  [[true, true, false], 67],
  [[true], 100],
])('tasks done as %j are %d%%', (ticks, percent) => {
  expect(progressOf(ticks.map(done => ({ done }))).percent).toBe(percent);
});

test('a review is overdue from the next day, while the goal is open', () => {
  const plan = { review_date: '2027-03-01', outcome: null };
  expect(isReviewOverdue(plan, '2027-03-01')).toBe(false);
  expect(isReviewOverdue(plan, '2027-03-02')).toBe(true);
  expect(isReviewOverdue({ ...plan, outcome: 'achieved' }, '2027-03-02')).toBe(
    false,
  );
});
