import type { SentrySdk } from './crashReports.ts';

/** Downloaded only where the operator has turned crash reports on. */
export async function loadSentry(): Promise<SentrySdk> {
  const { init, setUser, setTag, captureException } =
    await import('@sentry/react');
  return { init, setUser, setTag, captureException };
}
