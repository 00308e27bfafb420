import { useRef, useState } from 'react';
import { failureOf, type Failure } from '../api/failure.ts';
import { reportCrash } from '../device/crashReports.ts';
import { describeFailure } from '../i18n/i18n.ts';
import { toast } from './Toasts.tsx';

export interface Action<Inputs extends unknown[]> {
  run: (...inputs: Inputs) => void;
  isBusy: boolean;
  failure?: Failure;
}

/** Work behind a button. Taps while it runs are ignored, and a failure is never silent. */
export function useAction<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => Promise<unknown>,
  { showsOwnFailure }: { showsOwnFailure?: boolean } = {},
): Action<Inputs> {
  const [state, setState] = useState<Omit<Action<Inputs>, 'run'>>({
    isBusy: false,
  });
  // State would let through a second tap that lands before the next render.
  const isRunning = useRef(false);

  async function attempt(inputs: Inputs): Promise<void> {
    isRunning.current = true;
    setState({ isBusy: true });
    try {
      await work(...inputs);
      setState({ isBusy: false });
    } catch (error) {
      const failure = failureOf(error);
      if (failure.code === 'app_fault') reportCrash(error);
      if (!showsOwnFailure) toast(describeFailure(failure), 'danger');
      setState({ isBusy: false, failure });
    } finally {
      isRunning.current = false;
    }
  }

  return {
    ...state,
    run: (...inputs) => void (isRunning.current || attempt(inputs)),
  };
}
