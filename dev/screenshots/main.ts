import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@santun/domain/text';
import { takePicture, writeIndex } from './pictures.ts';
import { openSite } from './site.ts';
import {
  firstSightOnly,
  launchBrowser,
  STATES,
  VIEWERS,
  walk,
} from './walk.ts';

const flags = parseArgs({
  options: {
    role: { type: 'string', default: 'all' },
    width: { type: 'string', default: '360,430,1280' },
    state: { type: 'string', default: 'normal' },
    language: { type: 'string', default: 'en' },
    screen: { type: 'string', default: '' },
    once: { type: 'boolean', default: false },
    tallest: { type: 'string', default: '2400' },
    out: { type: 'string', default: 'test/output/screenshots' },
  },
}).values;

function refuse(reason: string): never {
  console.error(reason);
  process.exit(2);
}

function chosen<Value extends string>(
  flag: 'role' | 'state' | 'language',
  all: readonly Value[],
): readonly Value[] {
  if (flags[flag] === 'all') return all;
  const values = flags[flag].split(',') as Value[];
  return values.every(value => all.includes(value))
    ? values
    : refuse(`--${flag} takes "all", or some of ${all.join(',')}`);
}

const pixels = (text: string): number =>
  /^\d+$/.test(text)
    ? Number(text)
    : refuse(`"${text}" is not a size in pixels`);

const viewers = chosen('role', VIEWERS);
const states = chosen('state', STATES);
const languages = chosen('language', LANGUAGES);
const widths = flags.width.split(',').map(pixels);
const tallest = pixels(flags.tallest);
const screens = new RegExp(flags.screen);

await mkdir(flags.out, { recursive: true });
console.log('Building the app and writing the sample homes…');
const site = await openSite();
const browser = await launchBrowser();
const failures: string[] = [];
let taken = 0;

for (const state of states)
  for (const language of languages) {
    const isNew = firstSightOnly();
    const wants = (screen: string): boolean =>
      screens.test(screen) && (!flags.once || isNew(screen));
    const plan = {
      viewers,
      state,
      language,
      wants,
      width: Math.min(...widths),
    };
    failures.push(
      ...(await walk(
        browser,
        site,
        plan,
        async ({ page, viewer, screen, resize }) => {
          const name = [screen, state, language, viewer].join('.');
          for (const width of widths) {
            await resize(width);
            await takePicture(
              page,
              join(flags.out, `${name}.${width}.png`),
              tallest,
            );
            taken++;
          }
          // The next screen opens at the width that this one ended on.
          widths.reverse();
          console.log(name);
        },
      )),
    );
  }

await browser.close();
await site.close();
console.log(`${taken} pictures: ${await writeIndex(flags.out)}`);
for (const failure of failures) console.error(`Not reached: ${failure}`);
process.exitCode = failures.length > 0 || taken === 0 ? 1 : 0;
