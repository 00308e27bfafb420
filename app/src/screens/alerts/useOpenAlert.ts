import { useLinkTo } from '@react-navigation/native';
import type { Alert } from '@santun/domain/alerts';
import { useReadAlertMutation } from '../../api/alerts.ts';
import { rootNavigation } from '../../navigation/routes.ts';

/** Marks an alert as read and goes to its record. */
export function useOpenAlert(): (alert: Alert) => void {
  const linkTo = useLinkTo();
  const [markRead] = useReadAlertMutation();
  return ({ id, link, read_at }) => {
    if (!read_at) void markRead(id);
    try {
      linkTo(`/app/${link}`);
    } catch {
      // The person's role has changed since, and no longer has that screen.
      rootNavigation.navigate('Alerts');
    }
  };
}
