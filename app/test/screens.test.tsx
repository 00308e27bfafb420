import { readDir } from '@dr.pogodin/react-native-fs';
import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import Share from 'react-native-share';
import { SAMPLE_PASSWORD } from '../../dev/sample/staff.ts';
import { App } from '../App.tsx';
import { api } from '../src/api/api.ts';
import { printFile } from '../src/device/printFile.ts';
import { shortcutsFor } from '../src/navigation/areas.ts';
import { rootNavigation } from '../src/navigation/routes.ts';
import { queue } from '../src/offline/queue.ts';
import { signOut } from '../src/redux/account.ts';
import { locked } from '../src/redux/lock.ts';
import { store } from '../src/redux/store.ts';
import { makeWayForNewcomer } from '../src/redux/wardPhone.ts';

configure({ asyncUtilTimeout: 60_000 });

const last = async found => (await found).at(-1);
const tap = async (words: string | RegExp) =>
  fireEvent.press(await last(screen.findAllByText(words)));
const tapLabelled = async (label: string | RegExp) =>
  fireEvent.press(await last(screen.findAllByLabelText(label)));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Text outside a Text component crashes a phone, and a browser forgives it. */
function looseText(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(looseText);
  return /Text|TSpan/.test(node.type) ? [] : looseText(node.children ?? []);
}

async function expectDrawn() {
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading').length).toBe(0),
  );
  expect(
    screen.queryAllByText(/met a problem|could not be loaded/).length,
  ).toBe(0);
  expect(looseText(screen.toJSON())).toEqual([]);
}

async function sendLogin(login: string) {
  await type('E-mail', `${login}@santun.test`);
  await type('Password', SAMPLE_PASSWORD);
  await tap('Sign in');
}

async function signInAs(login: string) {
  render(<App />);
  await sendLogin(login);
  if (login === 'manager') await tap('Rumah Seri Kenanga');
  await screen.findByText('Unread messages');
}

async function openResident() {
  await tap('Residents');
  await type('Search name, room or IC', 'aminah');
  await tap('Hajah Aminah binti Abdullah');
}

const PIN = '482916';

async function setPin() {
  act(() => rootNavigation.navigate('WardPhone'));
  await tap('Set a PIN');
  await type('New PIN', PIN);
  await type('New PIN again', PIN);
  await type('Password', SAMPLE_PASSWORD);
  await tap('Save');
  await screen.findByText('Your PIN is set on this device');
  await tapLabelled('Back');
}

// A real server replies outside act(), Jest has no native views, and timings are not tested.
const EXPECTED_IN_JEST = /act\(|scrollable node handle|Middleware took/;

const complaints = [];
beforeAll(() => {
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation(
        (...words) =>
          EXPECTED_IN_JEST.test(words[0]) || complaints.push(words.join(' ')),
      );
  }
});

afterEach(async () => {
  const { lock, session } = store.getState();
  for (const { me } of [...lock.holders, session])
    if (me) await act(() => signOut(me.id));
  expect(complaints.splice(0)).toEqual([]);
});

// The cache's timers would otherwise keep Jest alive for minutes.
afterAll(() => void store.dispatch(api.util.resetApiState()));

test("a new phone is pointed at its operator's server", async () => {
  render(<App />);
  await type('Server address', `${process.env.SAMPLE_SERVER_URL}/app/`);
  await tap('Connect');
  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

test.each([
  ['nurse', 'nurse', 'Round'],
  ['manager', 'management', 'Approvals'],
])(
  "a %s's tabs, menu and quick actions all draw",
  async (login, role, ownTab) => {
    await signInAs(login);
    for (const tab of ['Residents', ownTab, 'More']) {
      await tap(tab);
      await expectDrawn();
    }
    const { menu, quickActions } = shortcutsFor(role);
    const fromHeader = ['Alerts', 'Messages'].map(name => ({
      open: () => rootNavigation.navigate(name),
    }));
    for (const { open } of [...menu, ...quickActions, ...fromHeader]) {
      act(open);
      await expectDrawn();
      act(() => rootNavigation.goBack());
    }
  },
);

test("all of a resident's tabs draw", async () => {
  await signInAs('nurse');
  await openResident();
  for (const name of [
    'Profile',
    'Vitals',
    'MAR',
    'Notes',
    'Care plan',
    'Daily care',
    'Incidents',
  ]) {
    fireEvent.press(await screen.findByRole('tab', { name }));
    await expectDrawn();
  }
});

test('the lock hides a report that is half written, warns of it and gives it back', async () => {
  await signInAs('nurse');
  await setPin();
  await openResident();
  await tap('Incidents');
  await tap('Report incident');
  await tap('Fall');
  await tap('Next');
  await tap('Bathroom');

  act(() => store.dispatch(locked()));
  await screen.findByText(/has a form open that is not saved/);
  await expectDrawn();
  expect(screen.queryAllByText(/Aminah/).length).toBe(0);
  await type('Your PIN', '700351');
  await screen.findByText('Wrong PIN. 4 tries are left.');
  await type('Your PIN', PIN);
  expect(await screen.findByRole('radio', { name: 'Bathroom' })).toBeChecked();
});

test('the lock over a sheet is no second modal on iOS, and a newcomer is asked for a PIN', async () => {
  await signInAs('nurse');
  await setPin();
  await openResident();
  await tapLabelled('Print');
  act(() => store.dispatch(locked()));
  // The testing library takes a layer to be hidden along with the screen that opened it.
  await screen.findByText('Santun is locked', {
    includeHiddenElements: true,
  });
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(
    Platform.select({ ios: 1, android: 2 }),
  );

  await act(makeWayForNewcomer);
  await sendLogin('caregiver');
  expect(await screen.findByText(/Until you set a PIN/)).toBeOnTheScreen();
});

test('a shared PDF leaves the phone at sign-out', async () => {
  await signInAs('nurse');
  await printFile({ name: 'chart.pdf', type: 'application/pdf', url: '' });
  const [{ path }] = await readDir();
  expect(Share.open.mock.lastCall).toMatchObject([
    { url: `file://${path}/chart.pdf` },
  ]);
  await act(() => signOut(store.getState().session.me.id));
  await waitFor(async () => expect(await readDir()).toEqual([]));
});

test('a dose is given from the round in two taps', async () => {
  // The two platforms share one server, so each takes its own home.
  await signInAs(
    Platform.select({ ios: 'caregiver', android: 'caregiver.kedah' }),
  );
  await tap('Round');
  fireEvent.press((await screen.findAllByText('Due'))[0]);
  await expectDrawn();
  await tap('Record as given');
  await waitFor(() =>
    expect(queue.writes).toMatchObject([
      { state: 'sent', reply: { status: 'given' } },
    ]),
  );
});

test("the platform's own date picker fills a date", async () => {
  await signInAs('admin');
  await tap('Add resident');
  await tapLabelled('Open the calendar');
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(1941, 3, 3),
  );
  if (Platform.OS === 'ios') await tap('Done');
  expect(screen.getByDisplayValue('03/04/1941')).toBeOnTheScreen();
});
