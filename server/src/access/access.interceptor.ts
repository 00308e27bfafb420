import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { CENTRE_HEADER, isUuid } from '@santun/domain/core';
import { message } from '@santun/domain/text';
import { asyncNoop, memoize, Semaphore } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { forbidden, Problem } from '../platform/http/problem.ts';
import { Gate, type Bearer } from './gate.ts';
import { LongRequests, type LongWork } from './long-work.ts';
import {
  POLICY,
  tokenOf,
  type MemberOptions,
  type Policy,
  type ScopedRequest,
} from './policy.ts';
import { Replays } from './replays.ts';

const BACKGROUND_READS_AT_ONCE = 3;

export function centreOf({ headers }: ScopedRequest): string {
  const centreId = headers[CENTRE_HEADER];
  if (!isUuid(centreId))
    throw new Problem(400, 'no_centre', message('core.noCentre'));
  return centreId.toLowerCase();
}

function queuedWriteOf({ body }: ScopedRequest): Bearer['delivers'] {
  const actedAt = (body as { acted_at?: unknown } | undefined)?.acted_at;
  return typeof actedAt === 'string'
    ? { actedAt: Date.parse(actedAt) }
    : undefined;
}

/** Reads and bedside writes act only through their transaction. A background read may share its work. */
function isRepeatable(
  { queued, background }: MemberOptions,
  { method }: ScopedRequest,
): boolean {
  return queued ?? (method === 'GET' && !background);
}

/** Applies a route's policy, and runs its handler inside the request's transaction. */
@Injectable()
export class AccessInterceptor implements NestInterceptor {
  // A line for each route, so that a chart never waits behind a handover.
  private readonly lineFor = memoize<(route?: string) => Semaphore>(
    () => new Semaphore(BACKGROUND_READS_AT_ONCE),
  );

  constructor(
    private readonly gate: Gate,
    private readonly replays: Replays,
    private readonly longRequests: LongRequests,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    if (context.getType() !== 'http') return next.handle();
    const policy = Reflect.getMetadata(POLICY, context.getHandler()) as
      Policy | undefined;
    if (!policy) throw forbidden();
    return from(this.admit(policy, context.switchToHttp().getResponse(), next));
  }

  private async admit(
    policy: Policy,
    response: FastifyReply,
    next: CallHandler,
  ): Promise<unknown> {
    const request: ScopedRequest = response.request;
    const handle = (scope?: object): Promise<unknown> => {
      request.scope = scope;
      return lastValueFrom(next.handle());
    };
    const token = tokenOf(request);
    if (this.replays.isTicket(token))
      return this.replays.enter(token, policy, handle);
    if (policy.kind === 'public') return handle();
    if (policy.kind === 'token') return handle(await this.gate.identify(token));

    const bearer = await this.gate.identify(
      token,
      policy.queued ? queuedWriteOf(request) : undefined,
    );
    if (policy.kind === 'member' && policy.long) {
      const inTransaction: LongWork['inTransaction'] = work =>
        this.gate.asMember(bearer, centreOf(request), policy.permission, work);
      // Refuses the wrong caller before any work is done or any upload read.
      await inTransaction(asyncNoop);
      return this.longRequests.run(response, inTransaction, handle);
    }
    const enter = (): Promise<unknown> => {
      if (policy.kind === 'user') return this.gate.asUser(bearer, handle);
      const way = isRepeatable(policy, request)
        ? 'asReturningMember'
        : 'asMember';
      return this.gate[way](
        bearer,
        centreOf(request),
        policy.permission,
        handle,
      );
    };
    const reply = await (policy.kind === 'member' && policy.background
      ? this.inBackground(request, enter)
      : enter());
    // A handler returns a problem, instead of throwing it, to keep what it wrote.
    if (reply instanceof Problem)
      throw bearer.delivers
        ? new Problem(reply.status, reply.code, reply.reason)
        : reply;
    // A delivery token stays on a signed-out phone, so it reads nothing back.
    return bearer.delivers ? {} : reply;
  }

  /** It waits without a connection to the database, and is skipped if its caller gives up meanwhile. */
  private async inBackground(
    { socket, routeOptions }: ScopedRequest,
    read: () => Promise<unknown>,
  ): Promise<unknown> {
    const line = this.lineFor(routeOptions.url);
    await line.acquire();
    try {
      return socket.destroyed ? undefined : await read();
    } finally {
      line.release();
    }
  }
}
