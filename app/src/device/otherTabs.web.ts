import type { OtherTabs } from './otherTabs.ts';

const channel = new BroadcastChannel('santun-storage');

export const otherTabs: OtherTabs = {
  tell: () => channel.postMessage(null),
  listen(onChange) {
    channel.addEventListener('message', onChange);
    return () => channel.removeEventListener('message', onChange);
  },
};
