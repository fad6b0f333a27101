import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'p@ss';

/** Starts an SMTP server on loopback that requires a login and queues the mail it receives. */
export async function startSmtpInbox() {
  const mails: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === PASSWORD ? null : new Error('Invalid password'), {
        user: username,
      }),
    async onData(stream, { envelope }, done) {
      mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      smtp.emit('mail');
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://binnacle:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
    /** Dequeues the oldest mail, waiting if there is none. */
    async takeMail() {
      while (mails.length === 0) {
        await once(smtp, 'mail');
      }
      const mail = mails.shift()!;
      return { ...mail, code: mail.source.match(/code is (\d+)/)![1]! };
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
