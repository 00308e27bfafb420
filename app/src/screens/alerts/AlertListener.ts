import {
  isAlertNotice,
  isClinical,
  type AlertNotice,
} from '@santun/domain/alerts';
import type { Frame } from '@santun/domain/core';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { PRESENCE, useLazyAlertQuery } from '../../api/alerts.ts';
import { api, follows, refreshes } from '../../api/api.ts';
import { live } from '../../api/client.ts';
import { toast, useAction } from '../../components/index.ts';
import { PushContext, type PushMessage } from '../../device/push.ts';
import { rootNavigation } from '../../navigation/routes.ts';
import { chooseCentre } from '../../redux/account.ts';
import { useMember } from '../../redux/hooks.ts';
import { store } from '../../redux/store.ts';
import { useBuzz } from './useBuzz.ts';
import { useOpenAlert } from './useOpenAlert.ts';
import { usePushToken } from './usePushToken.ts';
import { headingOf } from './words.ts';

// Outlives the screens, which a switch of centre replaces.
let openAfterSwitch: AlertNotice | undefined;

/** Goes to the record behind a notice, at whichever of the person's centres it is. */
function useOpenNotice(): (notice: AlertNotice) => void {
  const { user, centre } = useMember();
  const [fetchAlert] = useLazyAlertQuery();
  const openAlert = useOpenAlert();
  return useAction(async (notice: AlertNotice) => {
    if (notice.centre_id === centre.centre_id) {
      const { data: alert } = await fetchAlert(notice.alert_id);
      if (alert) openAlert(alert);
      else rootNavigation.navigate('Alerts');
    } else if (
      user.memberships.some(({ centre_id }) => centre_id === notice.centre_id)
    ) {
      openAfterSwitch = notice;
      await chooseCentre(user.id, notice.centre_id);
    }
  }).run;
}

/** Shows alerts as they arrive, over the socket or by push, and opens the tapped ones. */
export function AlertListener(): null {
  const { t } = useTranslation();
  const { user, centre } = useMember();
  const push = use(PushContext);
  const open = useOpenNotice();
  const buzz = useBuzz();
  usePushToken();

  function interrupt(notice: AlertNotice): void {
    const title = headingOf(notice.kind);
    const from = user.memberships.find(
      ({ centre_id }) => centre_id === notice.centre_id,
    );
    if (!from) return;
    if (isClinical(notice.kind)) buzz(notice.alert_id);
    toast(
      from.centre_id === centre.centre_id
        ? title
        : t('alerts.atOtherCentre', { title, centre: from.centre_name }),
      isClinical(notice.kind) ? 'danger' : 'info',
      () => open(notice),
    );
  }

  const onFrame = useEffectEvent(({ event, data }: Frame) => {
    if (event === 'alert') interrupt(data as AlertNotice);
    if (event === 'presence')
      store.dispatch(api.util.invalidateTags(follows('alerts', PRESENCE)));
  });
  useEffect(() => live.frames.listen(onFrame), []);

  const onPush = useEffectEvent(({ data, opened }: PushMessage) => {
    if (!isAlertNotice(data)) return;
    store.dispatch(api.util.invalidateTags(refreshes('alerts')));
    if (opened) open(data);
    // An open socket brings the same alert.
    else if (!live.isReady) interrupt(data);
  });
  useEffect(() => push?.onMessage(onPush), [push]);

  const onEnteringCentre = useEffectEvent(() => {
    if (openAfterSwitch?.centre_id === centre.centre_id) open(openAfterSwitch);
    openAfterSwitch = undefined;
  });
  useEffect(() => onEnteringCentre(), []);

  return null;
}
