import { isPrivateHost } from '../privateHosts';
import type { CodeDelivery } from './codeDelivery';
import { codeMessage } from './codeMessage';

interface SmtpSettings {
  url: string;
  from: string;
}

export function createSmtpDelivery({ url, from }: SmtpSettings): CodeDelivery {
  const server = new URL(url);
  if (!isPrivateHost(server.hostname)) {
    server.searchParams.set('requireTLS', 'true');
  }
  return {
    prepare: () => import('nodemailer'),
    async send(email, code) {
      const { createTransport } = await import('nodemailer');
      await createTransport(server.href).sendMail({
        from,
        to: { name: '', address: email },
        ...codeMessage(code),
      });
    },
  };
}
