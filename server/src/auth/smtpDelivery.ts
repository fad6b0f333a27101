import type { CodeDelivery } from './codeDelivery';
import { codeMessage } from './codeMessage';

export function createSmtpDelivery({
  url,
  from,
}: {
  url: string;
  from: string;
}): CodeDelivery {
  return {
    async send(email, code) {
      const { createTransport } = await import('nodemailer');
      await createTransport(url).sendMail({
        from,
        to: { name: '', address: email },
        ...codeMessage(code),
      });
    },
  };
}
