import { expect, test } from 'vitest';
import {
  addCentre,
  addResident,
  startServer,
} from '../../server/test/index.ts';
import { startBrowser } from '../support/browser.ts';

const server = await startServer();
const envelopes = server.crashReports;
const browser = await startBrowser(server.url);

const reports = () =>
  envelopes
    .flatMap(envelope => envelope.split('\n').map(line => JSON.parse(line)))
    .filter(({ exception }) => exception);

test('a crash report names the user and the centre by id, and holds nothing of a resident', async () => {
  const centre = await addCentre(server);
  const resident = await addResident(centre);
  const nurse = await browser.signedInAs(
    centre.nurse,
    `residents/${resident.id}`,
    { serviceWorkers: 'block' },
  );
  await nurse.sees(resident.ic_no);
  await nurse.page.waitForFunction(() => window.onunhandledrejection);
  await nurse.page.evaluate(current => {
    const message = `No bed\n    at ${current.name} (${current.ic_no})`;
    console.warn(message);
    dispatchEvent(new ErrorEvent('error', { error: new RangeError(message) }));
    dispatchEvent(new ErrorEvent('error', { message }));
    dispatchEvent(
      new PromiseRejectionEvent('unhandledrejection', {
        promise: Promise.resolve(),
        reason: current,
      }),
    );
  }, resident);

  await nurse.page.route('**/notes*', async route =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await nurse.tap('Notes', 'tab');
  await nurse.sees('Santun met a problem');

  await expect.poll(reports).toHaveLength(4);
  for (const { user, tags } of reports())
    expect([user, tags.centre_id]).toEqual([
      { id: centre.nurse.id },
      centre.id,
    ]);
  const crash = reports()
    .flatMap(({ exception }) => exception.values)
    .find(({ type }) => type === 'TypeError');
  expect(crash.stacktrace.frames.length).toBeGreaterThan(0);
  for (const secret of [
    resident.id,
    resident.name,
    resident.ic_no,
    centre.nurse.email,
    centre.nurse.full_name,
  ])
    expect(envelopes.join()).not.toContain(secret);
});
