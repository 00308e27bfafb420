import { BROWSER_BUILD } from '@santun/server/platform/http/browser-app';
import type { PushSender } from '@santun/server/platform/outbox/senders';

export const fakePushSender: PushSender = {
  send: ({ token, title, body }) =>
    Promise.resolve(console.log(`Push to ${token}: ${title}. ${body}`)),
};

export function buildAppWithFakePush(): Promise<string> {
  return Promise.resolve(BROWSER_BUILD);
}
