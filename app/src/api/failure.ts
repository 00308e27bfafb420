import type { ErrorBody } from '@santun/domain/core';

/** Why a call failed, as plain data that can be stored. Status 0: the server was not reached. */
export interface Failure extends ErrorBody {
  status: number;
}

export const UNREACHABLE: Failure = {
  status: 0,
  code: 'unreachable',
  message: '',
};
export const NO_CREDENTIALS: Failure = {
  status: 401,
  code: 'not_signed_in',
  message: '',
};
const APP_FAULT: Failure = { status: 500, code: 'app_fault', message: '' };

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.code);
  }
}

/** The failure behind whatever the client, or a mutation's `unwrap`, threw. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  const isFailure =
    typeof error === 'object' &&
    error !== null &&
    'status' in error &&
    'code' in error;
  return isFailure ? (error as Failure) : APP_FAULT;
}

/** True when the server has judged the request, so that sending it again would change nothing. */
export function isRefusal({ status }: Failure): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
