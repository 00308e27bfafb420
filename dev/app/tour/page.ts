import { delay, noop } from 'es-toolkit';
import { client } from '../../../app/src/api/client.ts';
import { store } from '../../../app/src/redux/store.ts';

const QUIET_FRAMES = 4;
const PATIENCE_MS = 60_000;
const TAP_PATIENCE_MS = 10_000;
const CONTROLS = 'button, [role=tab], [role=radio], [role=checkbox]';

let quietFrames = 0;
let openRequests = 0;
let isStalled = false;

new MutationObserver(() => (quietFrames = 0)).observe(document, {
  subtree: true,
  childList: true,
  attributes: true,
});

globalThis.XMLHttpRequest = class extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit): void {
    openRequests++;
    this.addEventListener('loadend', () => openRequests--);
    super.send(body);
  }
};

/** A request left open on the network would soon time out. */
export function stall(): void {
  isStalled = true;
  client.request = () => new Promise(noop);
}

function isLoading(): boolean {
  const { api, status } = store.getState();
  const reads = isStalled ? [] : Object.values(api.queries);
  return (
    openRequests > 0 ||
    status.start === 'pending' ||
    reads.some(read => String(read?.status) === 'pending') ||
    // A chart whose code is on its way.
    document.querySelector('[role=progressbar][aria-busy=true]') !== null ||
    document.fonts.status === 'loading' ||
    Array.from(document.images).some(image => !image.complete)
  );
}

export async function settle(): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  for (quietFrames = 0; quietFrames < QUIET_FRAMES; quietFrames++) {
    await new Promise(requestAnimationFrame);
    // Layout events come by timer.
    await delay(0);
    if (isLoading()) quietFrames = 0;
    if (performance.now() > deadline) throw new Error('It never came to rest');
  }
}

const nameOf = (control: HTMLElement): string =>
  (control.ariaLabel ?? control.textContent).replaceAll('\u00a0', ' ');

/** The control of this name or, failing that, the first that holds these words. */
function controlSaying(words: string): HTMLElement | undefined {
  const dialogs = Array.from(document.querySelectorAll('[role=dialog]'));
  const controls = Array.from(
    (dialogs.at(-1) ?? document).querySelectorAll<HTMLElement>(CONTROLS),
  ).filter(control => !control.closest('[aria-hidden=true], [role=alert]'));
  return (
    controls.find(each => nameOf(each) === words) ??
    controls.find(each => nameOf(each).includes(words))
  );
}

export async function tap(words: string): Promise<void> {
  const deadline = performance.now() + TAP_PATIENCE_MS;
  // A long list draws its later rows by a timer.
  while (!controlSaying(words) && performance.now() < deadline) await settle();
  const control = controlSaying(words);
  if (!control) throw new Error(`Nothing to tap says "${words}"`);
  control.click();
  await settle();
}

export async function type(label: string, text: string): Promise<void> {
  const field = Array.from(document.querySelectorAll('input')).findLast(
    ({ ariaLabel }) => ariaLabel === label,
  );
  if (!field) throw new Error(`No field is labelled "${label}"`);
  field.focus();
  document.execCommand('insertText', false, text);
  await settle();
}
