import type { ErrorEvent, StackFrame } from '@sentry/react';
import { noop, omit } from 'es-toolkit';
import { loadSentry } from './sentry';

// Sentry also makes frames out of the page's address, and of lines of the error's text.
const isCode = ({ filename = '' }: StackFrame): boolean =>
  /\.(js|bundle|jsbundle)$/.test(filename);

/** An error's text, the page's address and the trail of taps can each hold resident data. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(exception => ({
    ...exception,
    value: exception.type,
    stacktrace: { frames: exception.stacktrace?.frames?.filter(isCode) },
  }));
  return {
    ...omit(event, [
      'breadcrumbs',
      'extra',
      'logentry',
      'message',
      'request',
      'transaction',
    ]),
    exception: { values },
  };
}

const PRIVATE_OPTIONS = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend: withoutPersonalData,
};

export interface SentrySdk {
  init: (options: typeof PRIVATE_OPTIONS & { dsn: string }) => unknown;
  setUser: (user: { id: string } | null) => void;
  setTag: (key: string, value: string | undefined) => void;
  captureException: (error: unknown) => unknown;
}

let sentry: Promise<SentrySdk> | undefined;

/** Starts reporting if need be, and says whose reports these are. */
export async function reportCrashesAs(
  dsn: string,
  userId?: string,
  centreId?: string,
): Promise<void> {
  sentry ??= loadSentry().then(sdk => {
    sdk.init({ dsn, ...PRIVATE_OPTIONS });
    return sdk;
  });
  const { setUser, setTag } = await sentry;
  setUser(userId ? { id: userId } : null);
  setTag('centre_id', centreId);
}

export function reportCrash(error: unknown): void {
  void sentry?.then(({ captureException }) => captureException(error), noop);
}
