import { afterAll, expect } from 'vitest';
import { startMailCatcher } from '../../dev/mail-catcher.ts';

/** A real SMTP server for one test file. Give its `url` to the server as `SMTP_URL`. */
export async function startMailbox() {
  const unread = [];
  const catcher = await startMailCatcher(mail => unread.push(mail));
  afterAll(() => catcher.close());

  /** Waits for the oldest unread mail to an address. */
  async function read(address: string) {
    const position = () => unread.findIndex(({ to }) => to === address);
    await expect.poll(position, { message: `mail to ${address}` }).not.toBe(-1);
    const [mail] = unread.splice(position(), 1);
    return {
      ...mail,
      code: /^[\dA-Z-]{6,}$/m.exec(mail.text)?.[0],
      link: /^http\S+$/m.exec(mail.text)?.[0],
    };
  }
  return { url: catcher.url, unread, read };
}
