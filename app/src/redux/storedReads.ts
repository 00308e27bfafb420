import {
  isFulfilled,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '../api/api.ts';
import type { ReadMeta } from '../api/baseQuery.ts';
import { readDated, readKey } from './status.ts';

interface FulfilledRead {
  arg: { endpointName: string; originalArgs: unknown };
  baseQueryMeta?: ReadMeta;
}

type Endpoints = Record<
  string,
  { initiate: (args: unknown, options: object) => UnknownAction }
>;

/** Notes each read's age, and fetches afresh one that was answered from storage. */
export const storedReads: Middleware =
  ({ dispatch }) =>
  next =>
  action => {
    const result = next(action);
    if (!isFulfilled(action)) return result;
    const { arg, baseQueryMeta } = action.meta as FulfilledRead;
    if (baseQueryMeta)
      dispatch(
        readDated({ key: readKey(arg), fetchedAt: baseQueryMeta.fetchedAt }),
      );
    const endpoint =
      baseQueryMeta?.isFromStorage &&
      (api.endpoints as Endpoints)[arg.endpointName];
    if (endpoint)
      dispatch(
        endpoint.initiate(arg.originalArgs, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    return result;
  };
