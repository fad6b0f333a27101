import { codeMessage } from '../../server/src/auth/codeMessage';
import { html, type Html } from '../../server/src/auth/provider/html';
import { layout } from '../../server/src/auth/provider/layout';

export interface Mail {
  to: string;
  code: string;
  at: Date;
}

function mailCard({ to, code, at }: Mail): Html {
  return html`<section>
    <div>
      <h2>${codeMessage(code).subject}</h2>
      <small
        >To <strong>${to}</strong> at ${at.toLocaleTimeString('en-GB')}</small
      >
    </div>
    <p class="code">${code}</p>
  </section>`;
}

export function mailboxPage(mails: Mail[]): Html {
  const advice =
    mails.length > 0
      ? 'Copy your newest code, then go back to the sign-in tab.'
      : 'Ask for a code on the sign-in page, then reload this one.';
  return layout(
    'Development mailbox',
    html`<h1>Development mailbox</h1>
      <p>No real mail is sent: every code arrives here. ${advice}</p>
      ${mails.map(mailCard)}`,
  );
}
