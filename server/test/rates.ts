import { Gate } from '../src/access/gate.ts';
import { Rates } from '../src/access/rates.ts';
import { LIMITS } from '../src/platform/limits.ts';

/** Counts this minute's requests against a sign-in, without the time that sending them would take. */
export async function useUp(server, token: string, { leaving }) {
  const sessionId = await server.get(Gate).signInOf(token);
  const { requestsBySignIn } = server.get(Rates);
  for (let count = leaving; count < LIMITS.requestsAMinutePerSignIn; count++)
    requestsBySignIn.spend(sessionId);
}
