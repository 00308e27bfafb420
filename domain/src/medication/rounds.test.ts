import { describe, expect, test } from 'vitest';
import { at, entriesOn, given, orderOf } from '../../test/medication.ts';
import { DEFAULT_TIMEZONE as timezone } from '../time/index.ts';
import {
  currentRound,
  entriesOf,
  pressingRounds,
  roundOf,
  roundsPeriod,
  summariseRounds,
} from './index.ts';

describe('rounds', () => {
  test.each([
    ['00:00', 'overnight'],
    ['04:59', 'overnight'],
    ['05:00', 'morning'],
    ['11:00', 'midday'],
    ['19:59', 'evening'],
    ['23:59', 'night'],
  ])('%s is in the %s round', (time, name) =>
    expect(roundOf(at(time), timezone)).toMatchObject({
      day: '2027-03-01',
      name,
    }),
  );

  test('an overdue, a due and the next round are pressing', () => {
    const order = orderOf({ times: ['08:00', '12:00', '18:00', '22:00'] });
    const rounds = summariseRounds(
      [{ entries: entriesOn(order, { now: '11:30' }) }],
      {
        now: at('11:30'),
        timezone,
      },
    );
    expect(pressingRounds(rounds)).toMatchObject([
      { name: 'morning', state: 'overdue', missed: 1, recorded: 0 },
      { name: 'midday', state: 'due' },
      { name: 'evening', state: 'next' },
    ]);
  });

  test('Monday’s 23:30 dose is on the round at 00:10, and recording it leaves Tuesday’s due', () => {
    const order = orderOf({ times: ['23:30'] });
    const moment = { now: at('02 00:10'), timezone };
    const rounds = () =>
      summariseRounds(
        [
          {
            entries: entriesOf(
              { order, absences: [] },
              roundsPeriod(moment),
              moment,
            ),
          },
        ],
        moment,
      );
    expect(currentRound(rounds(), moment.now)).toMatchObject({
      day: '2027-03-01',
      state: 'due',
    });
    order.records = [given(entriesOn(order)[0], '02 00:10')];
    expect(rounds().map(({ state }) => state)).toEqual([
      'done',
      'next',
      'later',
    ]);
  });
});
