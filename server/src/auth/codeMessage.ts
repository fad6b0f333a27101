import { LIFETIME } from './limits';

export function codeMessage(code: string): { subject: string; text: string } {
  return {
    subject: 'Your Binnacle sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${LIFETIME.mailedCode / 60} minutes, in the browser where you asked for it.`,
      "If you didn't ask for it, ignore this message and give it to no one.",
    ].join('\n\n'),
  };
}
