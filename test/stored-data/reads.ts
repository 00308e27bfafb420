import { addDays, dayOf, DEFAULT_TIMEZONE } from '@santun/domain/time';
import { ok, signIn } from '../../server/test/index.ts';

const IDS_TRIED_PER_TABLE = 2;
const ANSWERS_PER_ROUTE = 3;

export const signedIn = (url: string, { email, password, centre_id }) =>
  signIn(url, email, centre_id, password);

/** A value for each query parameter that a route insists on, going by its name. */
function queryFor({ parameters = [] }, today: string, residentId: string) {
  const values = {
    from: addDays(today, -6),
    month: today.slice(0, 7),
    year: today.slice(0, 4),
    resident_id: residentId,
  };
  return new URLSearchParams(
    parameters
      .filter(parameter => parameter.in === 'query' && parameter.required)
      .map(({ name, schema }) => [
        name,
        values[name] ?? schema.default ?? schema.enum?.[0] ?? today,
      ]),
  );
}

/**
 * Asks every read in the API's own description, so that a new area needs no entry
 * here. A route that takes an id is tried with ids from every table.
 */
export async function readEverything(server, logins, tables) {
  const { paths } = await ok(server.anonymous.get('/openapi.json'));
  const routes = Object.entries(paths).filter(
    ([, { get }]) => get && get['x-access'] !== 'public',
  );
  const today = dayOf(server.clock.now(), DEFAULT_TIMEZONE);
  const reads = [];
  for (const login of logins) {
    const person = await signedIn(server.url, login);
    const latest = Object.values(tables).flatMap(rows =>
      rows
        .filter(row => row.centre_id === login.centre_id)
        .slice(-IDS_TRIED_PER_TABLE),
    );
    const ids = new Set(
      latest
        .flatMap(row => [row.resident_id, row.id, row.user_id, row.centre_id])
        .filter(Boolean),
    );
    const { resident_id } = latest.find(row => row.resident_id);
    for (const [route, { get }] of routes) {
      const query = queryFor(get, today, resident_id);
      const answers = [];
      for (const id of route.includes('{') ? ids : ['']) {
        const path = `${route.replace(/{\w+}/g, id)}?${query}`;
        const { status, body, headers } = await person.get(path);
        if (status === 200 && /json|csv/.test(headers.get('content-type')))
          answers.push({ email: login.email, route, path, body });
        else if (status !== 404) break;
      }
      const length = ({ body }) => JSON.stringify(body).length;
      answers.sort((one, other) => length(other) - length(one));
      reads.push(...answers.slice(0, ANSWERS_PER_ROUTE));
    }
  }
  const unanswered = routes
    .map(([route]) => route)
    .filter(route => !reads.some(read => read.route === route));
  return { reads, unanswered };
}
