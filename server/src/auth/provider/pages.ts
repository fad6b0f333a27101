import type { CodeDelivery } from '../codeDelivery';
import { CODE_DIGITS, LIFETIME } from '../limits';
import { html, type Html } from './html';
import { layout } from './layout';

interface Form {
  interactionId: string;
  email?: string;
  error?: string;
}

export function signInPath(interactionId: string): string {
  return `/oidc/sign-in/${interactionId}`;
}

function field(label: string, attributes: Html, error?: string): Html {
  return html`<label>
      ${label}
      <input
        ${attributes}
        ${error && html`aria-invalid="true" aria-describedby="error"`}
        required
        autofocus
      />
    </label>
    ${error && html`<p id="error" role="alert">${error}</p>`}`;
}

function cancelForm(path: string): Html {
  return html`<form method="post" action="${path}/cancel">
    <button>Cancel</button>
  </form>`;
}

export function emailPage({ interactionId, email, error }: Form): Html {
  const path = signInPath(interactionId);
  const input = html`name="email" type="email" autocomplete="email"
  value="${email}"`;
  return layout(
    'Sign in',
    html`<section>
        <h1>Sign in</h1>
        <p>
          Enter your email address to get a one-time code. There is no password.
        </p>
        <form method="post" action="${path}">
          ${field('Email address', input, error)}
          <button>Send code</button>
        </form>
      </section>
      <nav>${cancelForm(path)}</nav>`,
  );
}

export function codePage(
  { interactionId, email, error }: Form,
  inbox: CodeDelivery['inbox'],
): Html {
  const path = signInPath(interactionId);
  const input = html`name="code" class="code" inputmode="numeric"
  autocomplete="one-time-code"`;
  const inboxLink =
    inbox &&
    html`<a class="button secondary" href="${inbox.url}" target="_blank"
      >${inbox.label}</a
    >`;
  return layout(
    'Enter your code',
    html`<section>
        <h1>Enter your code</h1>
        <p>
          If <strong>${email}</strong> may use this server, a code is on its way
          there. It has ${CODE_DIGITS} digits and works for
          ${LIFETIME.mailedCode / 60} minutes.
        </p>
        ${inboxLink}
        <form method="post" action="${path}/code">
          ${field('Code', input, error)}
          <button>Sign in</button>
        </form>
      </section>
      <nav>
        <form method="post" action="${path}">
          <button name="email" value="${email}">Send a new code</button>
        </form>
        <a class="button" href="${path}">Change address</a>
        ${cancelForm(path)}
      </nav>`,
  );
}

export function problemPage(
  advice: string,
  title = "Sign-in didn't work",
): Html {
  return layout(
    title,
    html`<section>
      <h1>${title}</h1>
      <p>${advice}</p>
      <a class="button" href="/app/">Open Binnacle in this browser</a>
    </section>`,
  );
}

export function endedPage(): Html {
  return problemPage(
    'It was finished already, left open for too long, or started in another browser. Go back to Binnacle to carry on.',
    'This sign-in has ended',
  );
}
