import { noteUse } from '../src/redux/idleLock.ts';

const STEPS: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

/** react-native-web gives Space only to buttons, and Enter to everything but links. */
function isUnheardPress({ role }: HTMLElement, key: string): boolean {
  if (key === 'Enter') return role === 'link';
  return (
    key === ' ' &&
    ['checkbox', 'link', 'radio', 'switch', 'tab'].includes(role ?? '')
  );
}

/** Moves without choosing, since choosing may record care. */
function focusNeighbour(control: HTMLElement, step: number): void {
  const group =
    control.closest('[role=tablist], [role=radiogroup]') ??
    control.parentElement;
  const peers = Array.from(
    group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [],
  );
  peers.at((peers.indexOf(control) + step) % peers.length)?.focus();
}

function hear(event: KeyboardEvent): void {
  noteUse();
  const { target: control, key } = event;
  if (!(control instanceof HTMLElement) || event.altKey || event.metaKey)
    return;
  const step = STEPS[key];
  if (isUnheardPress(control, key)) {
    event.preventDefault();
    if (!event.repeat) control.click();
  } else if (step && control.matches('[role=radio], [role=tab]')) {
    event.preventDefault();
    focusNeighbour(control, step);
  }
}

/** Gives each kind of control the keys that a browser's own would have. */
export function listenToKeyboard(): void {
  document.addEventListener('keydown', hear, { capture: true });
}
