import { pastOnly } from '@santun/domain/core';
import { toldInPast, type IncidentContent } from '@santun/domain/incidents';
import type { Instant } from '@santun/domain/time';
import type { Schema } from 'yup';
import { clock } from '../../../api/client.ts';

type Chosen = 'kind' | 'place' | 'harm';

export type Draft = Omit<IncidentContent, Chosen> & {
  [Name in Chosen]: IncidentContent[Name] | '';
} & { reason: string };

export function draftOf(known: Partial<Draft> | undefined): Draft {
  return {
    kind: '',
    occurred_at: clock.now(),
    place: '',
    harm: '',
    circumstances: [],
    description: '',
    actions: [],
    action_note: '',
    told: [],
    reason: '',
    ...known,
  };
}

/** Refuses a future time at once. The server would only say so after the next sync. */
export function untilNow<
  Value extends Pick<IncidentContent, 'told'> & { occurred_at?: Instant },
>(schema: Schema<Value>): Schema<Value> {
  const now = (): Instant => clock.now();
  return toldInPast(now, pastOnly('occurred_at', now, schema));
}
