import { chromium, type Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import { PASSWORD } from '../../server/test/index.ts';
import { comeToRest, keepWatch, toastsShown } from './in-page.ts';
import { PATIENCE_MS } from './patience.ts';
import { chromiumPath } from './programs.ts';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

/** What a person does on a page. Covered screens stay mounted, so only what shows is matched. */
export function personAt(page: Page) {
  const showing = locator => locator.filter({ visible: true });
  // A sheet is drawn last, over whatever has the same name beneath it.
  const control = (role, name) =>
    showing(page.getByRole(role, { name, exact: true })).last();
  const field = (label: string) =>
    showing(page.getByLabel(label, { exact: true })).last();
  // In a string, a space already matches a no-break space.
  const text = (words: string | RegExp) =>
    showing(
      page.getByText(
        words instanceof RegExp
          ? new RegExp(words.source.replaceAll(' ', '\\s'), words.flags)
          : words,
      ),
    );
  const hasShown = async (words: string | RegExp) =>
    (await text(words).count()) > 0 ||
    (await page.evaluate(toastsShown)).some(toast =>
      words instanceof RegExp ? words.test(toast) : toast.includes(words),
    );
  const settle = () => page.evaluate(comeToRest);
  return {
    page,
    control,
    field,
    text,
    tap: (name: string | RegExp, role = 'button') =>
      control(role, name).click(),
    openTab: (name: string) => control('link', name).click(),
    type: (label: string, value: string) => field(label).fill(value),
    select: (label: string, option: string) =>
      control('combobox', label).selectOption({ label: option }),
    sees: (words: string | RegExp) =>
      expect
        .poll(() => hasShown(words), { message: `sees ${words}` })
        .toBe(true),
    seesNo: (words: string | RegExp) =>
      expect
        .poll(() => text(words).count(), { message: `sees no ${words}` })
        .toBe(0),
    settle,
    /** These two cut nothing short. A test of sudden restarts uses `page`'s own. */
    goTo: (path: string) =>
      settle().then(() => page.goto(new URL(`/app/${path}`, page.url()).href)),
    reload: () => settle().then(() => page.reload()),
    /** The network is lost only once the device holds what it was reading. */
    async setOffline(isOffline: boolean) {
      if (isOffline) await settle();
      await page.context().setOffline(isOffline);
      if (isOffline) await settle();
    },
    async signIn(email: string, password = PASSWORD) {
      await this.type('E-mail', email);
      await this.type('Password', password);
      await this.tap('Sign in');
    },
  };
}

/** Chromium for one test file. Each `open` is another device; a page error fails the test. */
export async function startBrowser(serverUrl: string) {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const pageErrors: Error[] = [];
  afterAll(() => browser.close());
  afterEach(async ({ task }) => {
    for (const [index, page] of browser
      .contexts()
      .flatMap(context => context.pages())
      .entries()) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      if (task.result?.state === 'fail')
        await page.screenshot({
          path: `test/output/${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}.png`,
        });
    }
    for (const context of browser.contexts()) await context.close();
    expect(pageErrors.splice(0)).toEqual([]);
  });

  async function open(path = '', options = {}) {
    // The device is in another time zone, so that nothing can lean on it by accident.
    const context = await browser.newContext({
      viewport: PHONE,
      timezoneId: 'America/Los_Angeles',
      reducedMotion: 'reduce',
      ...options,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    await context.addInitScript(keepWatch);
    context.on('weberror', webError => pageErrors.push(webError.error()));
    const page = await context.newPage();
    await page.goto(`${serverUrl}/app/${path}`);
    // A page that is loading just as the service worker takes over is never served by it.
    if (options.serviceWorkers !== 'block')
      await page.waitForFunction(() => navigator.serviceWorker.controller);
    return personAt(page);
  }

  return {
    open,
    /** A device on which a member of one centre has signed in, and then gone to `path`. */
    async signedInAs({ email }, path = '', options = {}) {
      const person = await open('', options);
      await person.signIn(email);
      // By the time that Home has loaded, the sign-in has reached storage.
      await person.sees(/Unread messages/);
      if (path) await person.page.goto(`${serverUrl}/app/${path}`);
      return person;
    },
  };
}
