import { describe, expect, test } from 'vitest';
import { pastOnly, validate } from '../core/index.ts';
import { translate } from '../text/index.ts';
import {
  describeConcerns,
  describeNews2,
  figureOf,
  isFlagged,
  needsNurse,
  NORMAL_RANGES,
  OBSERVATIONS,
  raisesNewConcern,
  readingSchema,
  scoreNews2,
  stillAbnormal,
} from './index.ts';

const NOTHING = Object.fromEntries(OBSERVATIONS.map(name => [name, null]));
const reading = values => ({ ...NOTHING, spo2_scale: 1, ...values });
const inEnglish = message => translate(message, 'en');

function faultsOf(input, schema = readingSchema) {
  const { problems = {} } = validate(schema, input);
  return Object.fromEntries(
    Object.entries(problems).map(([path, problem]) => [
      path,
      inEnglish(problem),
    ]),
  );
}

describe('the form', () => {
  test.each([
    ['systolic', 50, 260, 1],
    ['diastolic', 30, 160, 1],
    ['spo2', 50, 100, 1],
    ['temp_c', 30, 44, 0.1],
    ['pulse', 20, 250, 1],
    ['glucose_mmol', 1, 40, 0.1],
    ['resp_rate', 4, 60, 1],
  ])('takes %s from %d to %d', (measure, min, max, step) => {
    const refusal = { [measure]: `Enter a number from ${min} to ${max}.` };
    expect(
      [min - step, min, max, max + step].map(value =>
        faultsOf({ [measure]: value }),
      ),
    ).toEqual([refusal, {}, {}, refusal]);
  });

  test.each([
    {},
    { pulse: '', spo2: null },
    { on_oxygen: true, consciousness: 'alert' },
  ])('needs a measure, which %j lacks', input => {
    expect(faultsOf(input)).toEqual({ '': 'Enter at least one measure.' });
  });

  test('refuses a diastolic at or above the systolic', () => {
    const refusal = { diastolic: 'Diastolic must be lower than systolic.' };
    expect(
      ['99', '100', '101'].map(diastolic =>
        faultsOf({ systolic: '100', diastolic }),
      ),
    ).toEqual([{}, refusal, refusal]);
  });

  test('reads 36,8 as 36.8, and leaves what is unanswered unknown', () => {
    expect(
      readingSchema.cast({ temp_c: '36,8', on_oxygen: '', consciousness: '' }),
    ).toEqual({ ...NOTHING, temp_c: 36.8 });
  });

  test('refuses a time to come', () => {
    const schema = pastOnly(
      'taken_at',
      () => '2027-03-01T00:00:30.000Z',
      readingSchema,
    );
    const at = taken_at => faultsOf({ pulse: 70, taken_at }, schema);
    expect(at('2027-03-01T00:00:00Z')).toEqual({});
    expect(at('2027-03-01T00:02:00Z')).toEqual({
      taken_at: 'This cannot be in the future.',
    });
    expect(at('2027-03-01\t8')).toEqual({
      taken_at: 'Enter a date and a time.',
    });
  });
});

describe('flags', () => {
  test.each([
    ['systolic', [90, 160], [91, 159]],
    ['diastolic', [], [30, 160]],
    ['spo2', [91], [92, 100]],
    ['temp_c', [38], [30, 37.99]],
    ['pulse', [49, 121], [50, 120]],
    ['glucose_mmol', [3.99, 15.01], [4, 15]],
    ['resp_rate', [9, 26], [10, 25]],
  ])('%s is flagged at %j and not at %j', (measure, flagged, normal) => {
    expect(
      [...flagged, ...normal].filter(value =>
        isFlagged(reading({ [measure]: value })),
      ),
    ).toEqual(flagged);
  });

  test.each(Object.entries(NORMAL_RANGES))(
    "neither end of %s's band is flagged",
    (sign, ends) => {
      expect(ends.map(value => isFlagged(reading({ [sign]: value })))).toEqual([
        false,
        false,
      ]);
    },
  );
});

describe('NEWS2', () => {
  // prettier-ignore
  test.each([
    ['resp_rate', {}, { 8: 3, 9: 1, 11: 1, 12: 0, 20: 0, 21: 2, 24: 2, 25: 3 }],
    ['spo2', {}, { 91: 3, 92: 2, 93: 2, 94: 1, 95: 1, 96: 0, 100: 0 }],
    ['spo2', { on_oxygen: true }, { 91: 3, 92: 2, 95: 1, 96: 0, 100: 0 }],
    ['spo2', { spo2_scale: 2, on_oxygen: false }, { 83: 3, 84: 2, 85: 2, 86: 1, 87: 1, 88: 0, 92: 0, 93: 0, 100: 0 }],
    ['spo2', { spo2_scale: 2, on_oxygen: true }, { 83: 3, 84: 2, 85: 2, 86: 1, 87: 1, 88: 0, 92: 0, 93: 1, 94: 1, 95: 2, 96: 2, 97: 3 }],
    ['spo2', { spo2_scale: 2, on_oxygen: null }, { 83: 3, 97: 0 }],
    ['systolic', {}, { 90: 3, 91: 2, 100: 2, 101: 1, 110: 1, 111: 0, 219: 0, 220: 3 }],
    ['pulse', {}, { 40: 3, 41: 1, 50: 1, 51: 0, 90: 0, 91: 1, 110: 1, 111: 2, 130: 2, 131: 3 }],
    ['temp_c', {}, { 35: 3, 35.1: 1, 36: 1, 36.1: 0, 38: 0, 38.1: 1, 39: 1, 39.1: 2 }],
  ])('scores every band edge of %s with %j', (measure, context, expected) => {
    const scored = Object.keys(expected).map(value => [
      value,
      scoreNews2(reading({ ...context, [measure]: Number(value) })).points[measure],
    ]);
    expect(Object.fromEntries(scored)).toEqual(expected);
  });

  test.each([
    [{ on_oxygen: false }, 0],
    [{ on_oxygen: true }, 2],
    [{ consciousness: 'alert' }, 0],
    [{ consciousness: 'confused' }, 3],
    [{ consciousness: 'voice' }, 3],
    [{ consciousness: 'pain' }, 3],
    [{ consciousness: 'unresponsive' }, 3],
  ])('%j scores %d', (values, total) => {
    expect(scoreNews2(reading(values)).total).toBe(total);
  });

  test('catches the very ill resident whom no flag does', () => {
    const ill = reading({
      resp_rate: 24,
      spo2: 92,
      systolic: 95,
      pulse: 118,
      temp_c: 35,
    });
    expect([isFlagged(ill), needsNurse(ill)]).toEqual([false, true]);
    expect(inEnglish(describeNews2(scoreNews2(ill)))).toBe('NEWS2 at least 11');
    const complete = { ...ill, on_oxygen: false, consciousness: 'alert' };
    expect(inEnglish(describeNews2(scoreNews2(complete)))).toBe('NEWS2 11');
  });

  test.each([
    [{ resp_rate: 22, pulse: 115 }, []],
    [
      { resp_rate: 22, pulse: 115, spo2: 95, temp_c: 37 },
      ['Pulse 115/min', 'SpO2 95%', 'Respiration 22/min', 'NEWS2 at least 5'],
    ],
    [{ temp_c: 35, pulse: 95 }, ['Temperature 35.0 °C', 'NEWS2 at least 4']],
    [{ systolic: 170, diastolic: 95 }, ['BP 170/95 mmHg']],
    [{ spo2: 89, spo2_scale: 2 }, ['SpO2 89%']],
  ])('of %j a nurse is told %j', (values, told) => {
    expect(describeConcerns(reading(values)).map(inEnglish)).toEqual(told);
    expect(needsNurse(reading(values))).toBe(told.length > 0);
  });
});

test('half a blood pressure shows which half it is', () => {
  expect(figureOf(reading({ diastolic: 80 }), 'systolic')).toBe('–/80');
});

test.each([
  [{ spo2: 98 }, { spo2: 89 }, true],
  [{ spo2: 89 }, { spo2: 79 }, true],
  [{ spo2: 89 }, { spo2: 98 }, false],
  [{ spo2: 89, pulse: 70 }, { spo2: 89, pulse: 72 }, false],
])('correcting %j to %j alerts: %s', (before, after, alerts) => {
  expect(raisesNewConcern(reading(before), reading(after))).toBe(alerts);
});

test('an abnormal value stands until that measure is taken again', () => {
  const ill = reading({ spo2: 89, temp_c: 38.5 });
  const standingAfter = values =>
    stillAbnormal([reading(values), ill]).map(({ spo2, temp_c }) => [
      spo2,
      temp_c,
    ]);
  expect(standingAfter({ glucose_mmol: 6 })).toEqual([[89, 38.5]]);
  expect(standingAfter({ spo2: 97 })).toEqual([[97, 38.5]]);
  expect(standingAfter({ spo2: 97, temp_c: 37 })).toEqual([]);
});

test('an urgent score stands while the values that were taken again still add up to it', () => {
  const ill = reading({ resp_rate: 22, pulse: 95, on_oxygen: true });
  const scoresAfter = values =>
    stillAbnormal([reading(values), ill]).map(one => scoreNews2(one).total);
  expect(scoresAfter({ glucose_mmol: 6, on_oxygen: true })).toEqual([5]);
  expect(scoresAfter({ pulse: 115 })).toEqual([6]);
  expect(scoresAfter({ pulse: 80 })).toEqual([]);
  expect(scoresAfter({ ...ill, pulse: 115 })).toEqual([6]);
});
