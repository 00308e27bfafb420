import { randomUUID } from 'node:crypto';
import { message } from '@santun/domain/text';
import { AlertsService } from '../src/alerts/alerts.service.ts';
import { ok } from './api.ts';

export const inboxOf = async person => (await ok(person.get('/alerts'))).items;

export const summaryOf = person => ok(person.get('/alerts/summary'));

export const flagged = (overrides = {}) => ({
  kind: 'vitals_flagged',
  to: 'nursesOnShift',
  text: message('core.notAddress', { scheme: 'Tan Ah Kow' }),
  link: `residents/${randomUUID()}?tab=vitals`,
  ...overrides,
});

export const raiseAlert = (server, centre, overrides?) =>
  server.asSystem(centre.id, scope =>
    server.get(AlertsService).raise(scope, flagged(overrides)),
  );
