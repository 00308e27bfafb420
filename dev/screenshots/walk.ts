import { SERVER_TIME_HEADER } from '@santun/domain/core';
import { message, translate, type Language } from '@santun/domain/text';
import { chromium, type Browser, type Page } from 'playwright-core';
import { chromiumPath } from '../../test/support/programs.ts';
import './guide.ts';
import { NOW, type HomeName, type Site } from './site.ts';

/** Those who see most come first, for a walk that visits each screen once. */
export const VIEWERS = [
  'nurse',
  'management',
  'visitor',
  'caregiver',
  'admin',
] as const;
type Viewer = (typeof VIEWERS)[number];

export const STATES = [
  'normal',
  'empty',
  'loading',
  'error',
  'offline',
  'dark',
  'large-text',
] as const;
export type State = (typeof STATES)[number];

const windowOf = (width: number): { width: number; height: number } => ({
  width,
  height: width < 400 ? 740 : width < 900 ? 932 : 800,
});

export interface Walk {
  viewers: readonly Viewer[];
  state: State;
  language: Language;
  width: number;
  /** Asked once for each stop that a viewer can reach. */
  wants: (screen: string, viewer: Viewer) => boolean;
}

interface Sight {
  page: Page;
  viewer: Viewer;
  screen: string;
  resize: (width: number) => Promise<void>;
}

/** A `wants` for each screen once, whoever comes to it first. */
export function firstSightOnly(): (screen: string) => boolean {
  const seen = new Set<string>();
  return screen => !seen.has(screen) && Boolean(seen.add(screen));
}

/** Without a graphics card, drawing directly is quicker than emulating one. */
export const launchBrowser = (): Promise<Browser> =>
  chromium.launch({ executablePath: chromiumPath(), args: ['--disable-gpu'] });

async function openApp(
  browser: Browser,
  site: Site,
  { state, language, width }: Walk,
  viewer: Viewer,
  home: HomeName,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: windowOf(width),
    colorScheme: state === 'dark' ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  if (state === 'large-text') {
    // The browser's font setting, which the app treats as a phone treats its own.
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  }
  await page.goto(`${site.url}/app/`);
  const isVisitor = viewer === 'visitor';
  const { email, records } = await site.loginAt(
    home,
    isVisitor ? 'nurse' : viewer,
  );
  await page.evaluate(start => guide.begin(...start), [
    language,
    records,
    isVisitor ? undefined : email,
  ] as const);
  return page;
}

async function visit(page: Page, screen: string): Promise<void> {
  await page.evaluate(name => guide.visit(name), screen);
  for (const viewer of page.mainFrame().childFrames())
    await viewer.getByRole('img').first().waitFor();
}

async function spoilNetwork(
  page: Page,
  { state, language }: Walk,
  screens: string[],
): Promise<void> {
  if (state === 'offline') {
    // A phone that has seen each screen before. One that has not shows the error state.
    for (const screen of screens) await visit(page, screen);
    return page.context().setOffline(true);
  }
  if (state === 'loading') await page.evaluate(() => guide.stall());
  else {
    const json = {
      code: 'server_fault',
      message: translate(message('core.serverFault'), language),
    };
    await page.route(
      ({ pathname }) => !/^\/(app|health)\b/.test(pathname),
      route =>
        route.fulfill({
          status: 500,
          json,
          headers: { [SERVER_TIME_HEADER]: NOW },
        }),
    );
  }
  await page.evaluate(() => guide.forgetReads());
}

/** Signs in once for each viewer, and calls `look` at each stop. Returns what could not be reached. */
export async function walk(
  browser: Browser,
  site: Site,
  plan: Walk,
  look: (sight: Sight) => Promise<void>,
): Promise<string[]> {
  const { state, wants } = plan;
  const isEmpty = state === 'empty';
  const isCutOff = ['loading', 'error', 'offline'].includes(state);
  const homes: HomeName[] = isEmpty ? ['bare', 'oneResident'] : ['sample'];
  const failures: string[] = [];

  for (const viewer of plan.viewers) {
    const isNew = firstSightOnly();
    for (const home of homes) {
      const page = await openApp(browser, site, plan, viewer, home);
      const stops = (await page.evaluate(() => guide.stops()))
        .filter(({ isPlain }) => isPlain || !(isEmpty || isCutOff))
        .filter(({ hasRecords }) => hasRecords || !isEmpty)
        .filter(({ name }) => isNew(name) && wants(name, viewer));
      if (isCutOff)
        await spoilNetwork(
          page,
          plan,
          stops.map(({ name }) => name),
        );

      for (const { name: screen, isPlain, hasRecords } of stops) {
        async function resize(width: number): Promise<void> {
          if (width === page.viewportSize()?.width) return;
          await page.setViewportSize(windowOf(width));
          await page.evaluate(() => guide.settle());
          // A sheet closes if what opened it is laid out anew.
          if (!isPlain && (await page.getByRole('dialog').count()) === 0)
            await visit(page, screen);
        }
        try {
          if (!hasRecords) throw new Error('The sample lacks its record');
          await visit(page, screen);
          await look({ page, viewer, screen, resize });
        } catch (error) {
          failures.push(
            `${screen}, as ${viewer}: ${String(error).split('\n')[0]}`,
          );
        }
      }
      await page.close();
    }
  }
  return failures;
}
