import { STATES } from '@santun/domain/centres';
import { holidayName, publishedHolidays } from '@santun/domain/leave';
import { formatDay, languageOf, listOf } from '@santun/domain/text';
import { flattenObject, isString, mapValues, pickBy, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

const PLACEHOLDER = /{{.*?}}/g;
const KEPT_IN_LATIN =
  /WhatsApp|Santun|NEWS2|SpO2|PDF|CSV|XLSX|Excel|mmHg|mmol/g;

const isLeftInEnglish = (text: string) =>
  !/\p{Script=Han}/u.test(text) &&
  /[a-z]{3}/i.test(text.replace(PLACEHOLDER, '').replace(KEPT_IN_LATIN, ''));

// A singular may spell its count out, or leave it unsaid.
const placeholdersOf = table =>
  mapValues(table, (text: string, key: string) =>
    uniq(text.match(PLACEHOLDER) ?? [])
      .filter(name => name !== '{{count}}' || !key.endsWith('_one'))
      .sort(),
  );

describe.each(['app/src/i18n', 'domain/src/text'])('%s', folder => {
  async function tableOf(language: string): Promise<Record<string, string>> {
    const path = `${import.meta.dirname}/../../${folder}/${language}/index.ts`;
    return pickBy(flattenObject((await import(path))[language]), isString);
  }

  test.each(['ms', 'zh'])(
    "%s has English's keys and placeholders",
    async language => {
      expect(placeholdersOf(await tableOf(language))).toEqual(
        placeholdersOf(await tableOf('en')),
      );
    },
  );

  test('no Chinese text is left in English', async () => {
    const entries = Object.entries(await tableOf('zh'));
    expect(entries.filter(([, text]) => isLeftInEnglish(text))).toEqual([]);
  });
});

test('every published holiday has a Chinese name', () => {
  const names = STATES.flatMap(state => publishedHolidays(state, 2027)).map(
    ({ name }) => holidayName(name, 'zh'),
  );
  expect(names).toContain('农历新年');
  expect(names.filter(isLeftInEnglish)).toEqual([]);
});

test('dates and lists follow the language', () => {
  expect(formatDay('1941-04-03', 'en')).toBe('3 Apr 1941');
  expect(formatDay('1941-04-03', 'zh')).toBe('1941年4月3日');
  expect(formatDay('2027-03-08', 'ms', 'longWeekdayDate')).toBe('Isnin 8 Mac');
  expect(formatDay('2027-03-08', 'zh', 'weekdayDate')).toBe('3月8日 周一');
  expect(listOf(['08:00', '20:00'], 'zh')).toBe('08:00、20:00');
});

test.each(['zh', 'zh-CN', 'zh-Hans-MY', 'zh-TW'])(
  'a device set to %s starts in Chinese',
  tag => expect(languageOf(tag)).toBe('zh'),
);
