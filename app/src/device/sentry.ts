import * as Sentry from '@sentry/react-native';
import type { SentrySdk } from './crashReports.ts';

export const loadSentry = (): Promise<SentrySdk> => Promise.resolve(Sentry);
