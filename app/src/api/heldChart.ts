import type { QueryReturnValue } from '@reduxjs/toolkit/query';
import { mergeChart, type HeldChart } from '@santun/domain/medication';
import { isEqual } from 'es-toolkit';
import { reportCrash } from '../device/crashReports.ts';
import { forgetCached, readCached, writeCached } from '../offline/cache.ts';
import { callerOf, type SessionState } from '../redux/session.ts';
import type { ReadMeta } from './baseQuery.ts';
import { client } from './client.ts';
import { failureOf, isRefusal, type Failure } from './failure.ts';

const URL = '/mar/chart';
// Storing a chart of this many orders takes long enough to be felt.
const LARGE_CHART = 1000;

const minuteOf = ({ as_of }: HeldChart): string => as_of.slice(0, 16);

/**
 * Like any stored read, except that it asks only for what has changed: every
 * dose given in the centre refreshes it on every phone. It is returned frozen,
 * or Immer would walk through every order and record.
 */
export async function readHeldChart(
  held: HeldChart | undefined,
  session: () => SessionState,
): Promise<QueryReturnValue<HeldChart, Failure, ReadMeta>> {
  const caller = callerOf(session());
  const key = JSON.stringify([caller, URL]);
  const stored = held ? undefined : await readCached(key).catch(reportCrash);
  if (stored)
    return {
      data: Object.freeze(stored.value as HeldChart),
      meta: { fetchedAt: stored.fetchedAt, isFromStorage: true },
    };
  try {
    const chart = mergeChart(
      held,
      await client.request<HeldChart>({
        url: URL,
        params: { since: held?.as_of, mark: held?.mark },
        caller,
      }),
    );
    const canWait =
      held &&
      chart.orders.length > LARGE_CHART &&
      minuteOf(held) === minuteOf(chart);
    if (!canWait && isEqual(caller, callerOf(session())))
      writeCached(key, { value: chart, fetchedAt: chart.as_of }).catch(
        reportCrash,
      );
    return {
      data: Object.freeze(chart),
      meta: { fetchedAt: chart.as_of, isFromStorage: false },
    };
  } catch (error) {
    if (isRefusal(failureOf(error))) forgetCached([key]).catch(reportCrash);
    return { error: failureOf(error) };
  }
}
