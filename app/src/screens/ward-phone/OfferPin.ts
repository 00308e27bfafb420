import { useEffect } from 'react';
import { rootNavigation } from '../../navigation/routes.ts';
import { useMember } from '../../redux/hooks.ts';
import { useHolder, useIsShared } from './useHolders.ts';

/** Asks a newcomer while there is still a connection: without a PIN, the lock needs one. */
export function OfferPin(): null {
  const hasPin = useHolder(useMember().user.id) !== undefined;
  const needsPin = useIsShared() && !hasPin;
  useEffect(
    () =>
      rootNavigation.addListener('ready', () => {
        if (needsPin) rootNavigation.navigate('WardPhone');
      }),
    [needsPin],
  );
  return null;
}
