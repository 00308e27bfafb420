import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@santun/server/platform/outbox/senders';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface MailCatcher {
  url: string;
  close: () => Promise<void>;
}

/** A real SMTP server on this computer that hands each mail over instead of sending it on. */
export async function startMailCatcher(
  onMail: (mail: Mail) => void,
  port: number = 0,
): Promise<MailCatcher> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
