import { Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { ErrorBody } from '@santun/domain/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { randomToken } from '../accounts/secrets.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { demand, forbidden, Problem } from '../platform/http/problem.ts';
import type { Policy } from './policy.ts';

/**
 * Runs a stored write through its own route, inside a transaction that is already
 * open, so that every rule of that route applies. Only queued routes take part.
 */
@Injectable()
export class Replays {
  private readonly scopes = new Map<string, MemberScope>();

  constructor(private readonly host: HttpAdapterHost) {}

  /** Resolves to the route's refusal, if it refuses. */
  async run(
    scope: MemberScope,
    url: string,
    body: object,
    language?: string,
  ): Promise<ErrorBody | undefined> {
    // The ticket never leaves this process.
    const ticket = randomToken();
    this.scopes.set(ticket, scope);
    try {
      const headers = {
        authorization: `Bearer ${ticket}`,
        'accept-language': language ?? '',
      };
      const reply = await this.host.httpAdapter
        .getInstance<FastifyInstance>()
        .inject({ method: 'POST', url, body, headers });
      if (reply.statusCode >= 500) throw new Error('A replayed write failed.');
      return reply.statusCode >= 400 ? reply.json<ErrorBody>() : undefined;
    } finally {
      this.scopes.delete(ticket);
    }
  }

  isTicket(token: string): boolean {
    return this.scopes.has(token);
  }

  async enter(
    ticket: string,
    policy: Policy,
    handle: (scope: MemberScope) => Promise<unknown>,
  ): Promise<unknown> {
    const scope = this.scopes.get(ticket);
    if (!scope || policy.kind !== 'member' || !policy.queued) throw forbidden();
    demand(scope, policy.permission);
    await scope.db.execute(sql`savepoint replay`);
    const reply = await handle(scope).catch(async (error: unknown) => {
      await scope.db.execute(sql`rollback to replay`);
      throw error;
    });
    if (reply instanceof Problem) throw reply;
    return reply;
  }
}
