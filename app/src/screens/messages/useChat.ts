import { isEqual, memoize } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import type { Caller } from '../../api/ApiClient.ts';
import { useMember } from '../../redux/hooks.ts';
import { Thread } from './Thread.ts';
import { UnsentMessages, type UnsentMessage } from './UnsentMessages.ts';

interface Chat {
  caller: Caller;
  unsent: UnsentMessages;
  threadOf: (channelId: string) => Thread;
}

function createChat(caller: Caller): Chat {
  const unsent = new UnsentMessages(caller);
  const threadOf = memoize((channelId: string) => {
    const thread = new Thread(caller, channelId);
    // A message whose receipt was lost turns up in the catch-up.
    thread.changes.listen(({ messages = [] }) => unsent.remove(messages));
    return thread;
  });
  return { caller, unsent, threadOf };
}

let current: Chat | undefined;

/** What the screens and `KeepMessages` share, for this person at this centre. */
export function useChat(): Chat {
  const { user, centre } = useMember();
  const caller = { userId: user.id, centreId: centre.centre_id };
  if (!current || !isEqual(current.caller, caller))
    current = createChat(caller);
  return current;
}

export function useUnsent(channelId: string): UnsentMessage[] {
  const { unsent } = useChat();
  const all = useSyncExternalStore(
    unsent.changes.listen,
    () => unsent.messages,
  );
  return useMemo(
    () => all.filter(message => message.channelId === channelId),
    [all, channelId],
  );
}
