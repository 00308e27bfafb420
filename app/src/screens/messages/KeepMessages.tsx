import { useEffect, type ReactNode } from 'react';
import { useChannelsQuery } from '../../api/messages.ts';
import { useChat } from './useChat.ts';

function KeepThread({ channelId }: { channelId: string }): null {
  const thread = useChat().threadOf(channelId);
  useEffect(() => thread.follow(), [thread]);
  return null;
}

/** Holds every channel on the phone, and sends what is unsent, whichever screen is open. */
export function KeepMessages(): ReactNode {
  const { unsent } = useChat();
  useEffect(() => unsent.start(), [unsent]);
  return useChannelsQuery().currentData?.map(({ id }) => (
    <KeepThread key={id} channelId={id} />
  ));
}
