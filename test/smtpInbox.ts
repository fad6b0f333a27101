import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps the last mail to each address. */
export async function startSmtpInbox() {
  const mails = new Map<string, string>();
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, done) {
      const [{ address }] = envelope.rcptTo;
      mails.set(address, await text(stream));
      arrivals.emit(address);
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    /** Waits for a mail to the address, and takes its sign-in code. */
    async takeCode(email: string) {
      if (!mails.has(email)) {
        await once(arrivals, email);
      }
      const [, code] = /code is (\d+)/.exec(mails.get(email)!)!;
      mails.delete(email);
      return code!;
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
