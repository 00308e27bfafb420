import type { Signature } from '@santun/domain/controlled-drugs';
import { bedsideTimes, type BedsideInput } from '@santun/domain/core';
import type { LockedOrder } from '../medication/order-rows.ts';
import type { MemberScope } from '../platform/database/scope.ts';

export function signatureOf(
  { userId, now }: MemberScope,
  { caller_name }: LockedOrder,
  write: BedsideInput & { id: string },
): Signature {
  const { id } = write;
  return { ...bedsideTimes(write, now), id, by: userId, by_name: caller_name };
}
