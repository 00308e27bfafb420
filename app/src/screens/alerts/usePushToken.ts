import { use, useEffect } from 'react';
import { useSavePushTokenMutation } from '../../api/alerts.ts';
import { live } from '../../api/client.ts';
import { reportCrash } from '../../device/crashReports.ts';
import { PushContext } from '../../device/push.ts';
import { permissionAnswered, usePushPermission } from './usePushPermission.ts';

/** Gives the server this device's token, and again on each connection: it may have changed. */
export function usePushToken(): void {
  const push = use(PushContext);
  const permission = usePushPermission();
  const [saveToken] = useSavePushTokenMutation();
  const mayAsk = permission !== undefined && permission !== 'denied';
  useEffect(() => {
    if (!push || !mayAsk) return undefined;
    const register = (): void =>
      void push.register().then(token => {
        permissionAnswered.emit();
        return saveToken(token);
      }, reportCrash);
    register();
    return live.frames.listen(({ event }) => event === 'ready' && register());
  }, [push, mayAsk, saveToken]);
}
