import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Emitter } from '../../api/Emitter.ts';
import { reportCrash } from '../../device/crashReports.ts';
import { PushContext, type PushPermission } from '../../device/push.ts';

/** Fires when the person has answered the system's question. */
export const permissionAnswered = new Emitter<void>();

/** Undefined in a build with no push service. */
export function usePushPermission(): PushPermission | undefined {
  const push = use(PushContext);
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(() => {
    const check = (): void =>
      void push?.permissionState().then(setPermission, reportCrash);
    check();
    // The person may be coming back from the system's settings.
    const foreground = AppState.addEventListener('change', check);
    const stopListening = permissionAnswered.listen(check);
    return () => {
      foreground.remove();
      stopListening();
    };
  }, [push]);
  return permission;
}
