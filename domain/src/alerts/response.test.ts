import { expect, test } from 'vitest';
import { addMinutes } from '../time/index.ts';
import { responseStateOf } from './response.ts';

const created_at = '2027-03-01T00:10:00.000Z';

test.each([
  ['waiting', {}],
  ['waiting', { waited: 9 }],
  ['unanswered', { waited: 10 }],
  ['noNurse', { nurse_connected: false }],
  ['sending', { isQueued: true }],
  ['offline', { isQueued: true, isOnline: false }],
  ['offline', { isOnline: false }],
  ['acknowledged', { isOnline: false, acknowledged_at: created_at }],
  // An amendment that is still on the phone is not what the nurse saw.
  ['sending', { isQueued: true, acknowledged_at: created_at }],
])('the recorder is told %s for %j', (state, facts) => {
  const { waited = 0, nurse_connected = true, acknowledged_at } = facts;
  expect(
    responseStateOf(
      { alert: { created_at, acknowledged_at }, nurse_connected },
      { isOnline: true, ...facts, now: addMinutes(created_at, waited) },
    ),
  ).toBe(state);
});
