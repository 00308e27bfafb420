import {
  describeIncident,
  INCIDENTS,
  type Incident,
  type IncidentContent,
} from '@santun/domain/incidents';
import { useFormat } from '../../i18n/useFormat.ts';
import type { Amending } from '../amendments/useAmend.ts';
import type { LocalIncident } from './useIncidents.ts';
import { useSubject } from './useSubject.ts';

export function useAmending(
  record: LocalIncident,
): Amending<IncidentContent, Incident> {
  const format = useFormat();
  return {
    kind: INCIDENTS,
    record,
    resident: useSubject(record.resident_id),
    describe: content => describeIncident(content, format),
    link: `incidents/${record.id}`,
  };
}
