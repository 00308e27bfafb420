import { useEffect, useEffectEvent, useState } from 'react';
import { Vibration } from 'react-native';
import {
  useAlertPreferencesQuery,
  useAlertSummaryQuery,
} from '../../api/alerts.ts';

export const URGENT_BUZZ_MS = [0, 400, 200, 400];

/** Returns what buzzes for a clinical alert, and buzzes for any raised while the phone was out of reach. */
export function useBuzz(): (alertId: string) => void {
  const [felt] = useState(() => new Set<string>());
  const urgent = useAlertSummaryQuery().currentData?.urgent;
  const preference = useAlertPreferencesQuery(undefined, {
    skip: !urgent?.length,
  }).currentData?.find(({ group }) => group === 'clinical');
  const isWanted = preference && !(preference.muted && preference.can_mute);

  function buzz(alertId: string): void {
    felt.add(alertId);
    Vibration.vibrate(URGENT_BUZZ_MS);
  }

  const catchUp = useEffectEvent((id: string) => felt.has(id) || buzz(id));
  useEffect(() => {
    if (isWanted) for (const { id } of urgent ?? []) catchUp(id);
  }, [urgent, isWanted]);
  return buzz;
}
