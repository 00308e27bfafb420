import { Injectable } from '@nestjs/common';
import { permissionToDecide, type StaffRequest } from '@santun/domain/requests';
import { message, type Message } from '@santun/domain/text';
import { AlertsService, type NewAlert } from '../alerts/alerts.service.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { announce } from '../platform/live-events.ts';
import { RequestsService } from './requests.service.ts';

function factsOf({ kind, payload, product }: StaffRequest): Message[] {
  switch (kind) {
    case 'leave': {
      const { type, from, to } = payload;
      return [
        message(`leave.types.${type}`),
        message(from === to ? 'requests.facts.day' : 'requests.facts.days', {
          from,
          to,
        }),
      ];
    }
    case 'claim':
      return [message('requests.facts.amount', { amount: payload.amount_myr })];
    case 'stock':
      return [
        message('requests.facts.stock', { ...product, qty: payload.qty }),
      ];
  }
}

/** Who is told what. Nobody is told of one that is cancelled undecided. */
function headlineOf(
  request: StaffRequest,
): Pick<NewAlert, 'kind' | 'to' | 'text'> | null {
  const { kind, status, requester, withdrawn_by_name, approver_name } = request;
  if (status === 'pending')
    return {
      kind: 'request_submitted',
      to: { permission: permissionToDecide(request), except: [requester] },
      text: message(`requests.news.pending.${kind}`, {
        name: request.requester_name,
      }),
    };
  if (!approver_name) return null;
  const name = withdrawn_by_name ?? approver_name;
  const toRequester = {
    kind: 'request_decided' as const,
    to: { users: [requester] },
  };
  if (status === 'cancelled')
    return {
      ...toRequester,
      text: message('requests.news.withdrawn', { name }),
    };
  const event = request.is_absence ? 'absence' : (`${status}.${kind}` as const);
  return { ...toRequester, text: message(`requests.news.${event}`, { name }) };
}

@Injectable()
export class RequestNews {
  constructor(
    private readonly alerts: AlertsService,
    private readonly requests: RequestsService,
  ) {}

  /** Tells open screens and the people concerned how a request now stands, and returns it. */
  async spread(scope: MemberScope, id: string): Promise<StaffRequest> {
    const request = await this.requests.get(scope, id);
    const headline = headlineOf(request);
    if (headline)
      await this.alerts.raise(scope, {
        ...headline,
        facts: factsOf(request),
        formats: { from: 'day', to: 'day', amount: 'money' },
        link: `requests/${id}`,
        subjectId: id,
      });
    announce(scope, 'requests', id);
    return request;
  }
}
