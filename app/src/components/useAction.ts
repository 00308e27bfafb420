import { useRef, useState } from 'react';
import { failureOf, type Failure } from '../api/failure.ts';
import { reportCrash } from '../device/crashReports.ts';
import { describeFailure } from '../i18n/i18n.ts';
import { toast } from './Toasts.tsx';

const UNNOTICED_MS = 150;

export interface Action<Inputs extends unknown[]> {
  run: (...inputs: Inputs) => void;
  /** For work that a spinner would only delay. It counts as busy once it drags on. */
  runQuietly: (...inputs: Inputs) => void;
  isBusy: boolean;
  failure?: Failure;
}

/** Work behind a button. Taps while it runs are ignored, and a failure is never silent. */
export function useAction<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => Promise<unknown>,
  { showsOwnFailure }: { showsOwnFailure?: boolean } = {},
): Action<Inputs> {
  const [state, setState] = useState<
    Pick<Action<Inputs>, 'isBusy' | 'failure'>
  >({
    isBusy: false,
  });
  // State would let through a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function attempt(inputs: Inputs, isQuiet: boolean): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    const showBusy = (): undefined => void setState({ isBusy: true });
    const patience = isQuiet ? setTimeout(showBusy, UNNOTICED_MS) : showBusy();
    try {
      await work(...inputs);
      setState({ isBusy: false });
    } catch (error) {
      const failure = failureOf(error);
      if (failure.code === 'app_fault') reportCrash(error);
      if (!showsOwnFailure) toast(describeFailure(failure), 'danger');
      setState({ isBusy: false, failure });
    } finally {
      clearTimeout(patience);
      isRunning.current = false;
    }
  }

  return {
    ...state,
    run: (...inputs) => void attempt(inputs, false),
    runQuietly: (...inputs) => void attempt(inputs, true),
  };
}
