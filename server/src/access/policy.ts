import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  type ExecutionContext,
} from '@nestjs/common';
import { rolesWith, type Permission } from '@santun/domain/access';
import { CENTRE_HEADER } from '@santun/domain/core';
import type { FastifyRequest } from 'fastify';
import { Described } from '../platform/http/openapi.ts';

export const POLICY = Symbol('Policy');

export type Policy =
  | { kind: 'public' }
  | { kind: 'token' }
  | { kind: 'user'; queued?: boolean }
  | ({ kind: 'member'; permission: Permission } & MemberOptions);

interface RouteOptions {
  /** The write can wait in a phone's queue, so a delivery token may bring it. */
  queued?: boolean;
}

export interface MemberOptions extends RouteOptions {
  /** Work that takes seconds and reports its progress. The `@Scope()` is a `LongWork`. */
  long?: boolean;
  /** A large read that every phone repeats unasked. Few run at a time, so that a crowd of them cannot shut writes out. */
  background?: boolean;
}

const declare = (policy: Policy): MethodDecorator =>
  applyDecorators(
    SetMetadata(POLICY, policy),
    Described(({ ApiBearerAuth, ApiExtension, ApiHeader }) => [
      ApiExtension('x-access', policy.kind),
      ...(policy.kind === 'public' ? [] : [ApiBearerAuth()]),
      ...(policy.kind === 'member'
        ? [
            ApiHeader({ name: CENTRE_HEADER, required: true }),
            ApiExtension('x-roles', rolesWith(policy.permission)),
          ]
        : []),
    ]),
  );

/** Open to anyone. The handler opens its own transactions. */
export const Public = (): MethodDecorator => declare({ kind: 'public' });

/** Checks only the token, which is the `@Scope()`. The handler opens its own transactions. */
export const TokenOnly = (): MethodDecorator => declare({ kind: 'token' });

/** Anyone signed in, outside any centre. The `@Scope()` is a `UserScope`. */
export const SignedIn = (options?: RouteOptions): MethodDecorator =>
  declare({ kind: 'user', ...options });

/** A member whose role has the permission. The `@Scope()` is a `MemberScope`. */
export const Allow = (
  permission: Permission,
  options?: MemberOptions,
): MethodDecorator => declare({ kind: 'member', permission, ...options });

export const tokenOf = ({ headers }: FastifyRequest): string =>
  headers.authorization?.replace(/^Bearer /i, '') ?? '';

export type ScopedRequest = FastifyRequest & { scope?: object };

/** Who is calling, and the request's transaction. */
export const Scope = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<ScopedRequest>().scope,
);
