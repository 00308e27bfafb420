import { afterAll, test } from 'vitest';
import { openSite } from '../../dev/screenshots/site.ts';
import {
  firstSightOnly,
  launchBrowser,
  walk,
} from '../../dev/screenshots/walk.ts';
import {
  axeFindings,
  clippings,
  smallTargets,
} from '../support/accessibility.ts';

const site = await openSite();
const browser = await launchBrowser();
afterAll(async () => {
  await browser.close();
  await site.close();
});

const EVERY_SCREEN = /./;
const WIDE_LAYOUTS =
  /^(tabs-residents|controlled-drugs|incidents|inventory|messages|staff|roster-team|enquiries|timesheet|analytics)$/;
const CROWDED =
  /^(tabs-|ward-care|resident-(care|vitals|mar)|record-vitals-form|report-incident-|handover|unsent-)/;

test.concurrent.for([
  [
    'no screen or sheet has a serious axe finding or a small control',
    'normal',
    360,
    EVERY_SCREEN,
    async page => [...(await axeFindings(page)), ...(await smallTargets(page))],
  ],
  [
    'axe finds nothing serious in the wide layouts',
    'normal',
    1280,
    WIDE_LAYOUTS,
    axeFindings,
  ],
  [
    'text keeps its contrast in dark mode',
    'dark',
    360,
    EVERY_SCREEN,
    page => axeFindings(page, ['color-contrast']),
  ],
  [
    'text at 200% clips no word and loses no control',
    'large-text',
    360,
    EVERY_SCREEN,
    clippings,
  ],
  [
    'Malay, whose words are longest, fits the crowded screens at 200%',
    'large-text',
    360,
    CROWDED,
    clippings,
    'ms',
  ],
])(
  '%s',
  { timeout: 900_000 },
  async ([, state, width, screens, faultsOn, language = 'en'], { expect }) => {
    const isNew = firstSightOnly();
    const plan = {
      viewers: ['nurse', 'management', 'visitor'],
      language,
      state,
      width,
      wants: screen => screens.test(screen) && isNew(screen),
    };
    const seen = [];
    const faults = [];
    const unreached = await walk(
      browser,
      site,
      plan,
      async ({ page, screen }) => {
        seen.push(screen);
        for (const fault of await faultsOn(page))
          faults.push(`${screen}: ${fault}`);
      },
    );
    expect([...unreached, ...faults]).toEqual([]);
    expect(seen).toContain('tabs-residents');
  },
);
