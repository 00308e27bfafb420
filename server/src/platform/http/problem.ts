import { can, type Permission } from '@santun/domain/access';
import { validate, type FieldProblems } from '@santun/domain/core';
import { message, type Message } from '@santun/domain/text';
import { minutesBetween, type Instant } from '@santun/domain/time';
import type { Schema } from 'yup';
import type { MemberScope, Transaction } from '../database/scope.ts';

interface ProblemExtras {
  fields?: FieldProblems;
  current?: unknown;
  detail?: Record<string, unknown>;
}

/** A refusal. It is put into the caller's language as it leaves. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly reason: Message,
    readonly extras: ProblemExtras = {},
  ) {
    super(code);
  }
}

/** A refusal that says nothing against the request itself. */
export class TryLater extends Problem {
  constructor(
    status: number,
    code: string,
    reason: Message,
    readonly seconds: number,
  ) {
    super(status, code, reason);
  }
}

export function tooOften(reason: Message, waitSeconds: number = 60): Problem {
  return new TryLater(429, 'too_often', reason, Math.ceil(waitSeconds));
}

export function unavailable(): Problem {
  return new TryLater(503, 'unavailable', message('core.unavailable'), 2);
}

export function invalid(fields: FieldProblems): Problem {
  const { '': whole, ...named } = fields;
  return new Problem(400, 'invalid', whole ?? message('core.invalid'), {
    fields: named,
  });
}

export function notSignedIn(): Problem {
  return new Problem(401, 'not_signed_in', message('core.notSignedIn'));
}

export function forbidden(
  reason: Message = message('core.forbidden'),
): Problem {
  return new Problem(403, 'forbidden', reason);
}

export function notFound(): Problem {
  return new Problem(404, 'not_found', message('core.notFound'));
}

export function conflict(
  code: string,
  reason: Message,
  extras?: ProblemExtras,
): Problem {
  return new Problem(409, code, reason, extras);
}

/** A conflict that a form shows beside one field. */
export function fieldConflict(
  code: string,
  field: string,
  reason: Message,
  detail?: ProblemExtras['detail'],
): Problem {
  return conflict(code, reason, { fields: { [field]: reason }, detail });
}

/** For a permission that depends on the body, beyond the one on the route. */
export function demand({ role }: MemberScope, permission: Permission): void {
  if (!can(role, permission)) throw forbidden();
}

export function parse<Value>(schema: Schema<Value>, input: unknown): Value {
  const result = validate(schema, input);
  if (!result.ok) throw invalid(result.problems);
  return result.value;
}

/** Refuses an edit made on an older version. Read `current` with a row lock. */
export function checkVersion(
  current: { version: number },
  version: number,
): void {
  if (current.version !== version)
    throw conflict('stale_version', message('core.staleVersion'), { current });
}

// A phone that has not yet corrected its clock may run a little fast.
const CLOCK_DRIFT_MINUTES = 5;

/** When something happened, as a field gives it, or now. */
export function notInFuture(
  { now }: Transaction,
  field: string,
  at: Instant | null | undefined,
): Instant {
  if (at && minutesBetween(now, at) > CLOCK_DRIFT_MINUTES)
    throw invalid({ [field]: message('core.inFuture') });
  return at && at < now ? at : now;
}
