import { vault } from '../device/vault';
import { CorrectedClock } from '../offline/CorrectedClock.ts';
import { ApiClient } from './ApiClient.ts';
import { Credentials } from './credentials.ts';
import { LiveLink } from './LiveLink.ts';

export const clock = new CorrectedClock();
export const credentials = new Credentials(vault);
export const client = new ApiClient(credentials, clock);
export const live = new LiveLink();
