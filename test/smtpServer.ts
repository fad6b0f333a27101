import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback that demands a login and keeps what it is sent. */
export async function startSmtpServer() {
  const mails: { to: string[]; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), {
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

  return {
    url: `smtp://binnacle:p%40ss@127.0.0.1:${listener.address().port}`,
    /** Takes the oldest mail, waiting for one if need be. */
    async nextMail() {
      while (mails.length === 0) {
        await once(smtp, 'mail');
      }
      const mail = mails.shift()!;
      return { ...mail, code: mail.source.match(/code is (\d+)/)![1]! };
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
