/** The app's look, for the pages that the server draws itself. */
export const STYLESHEET = `
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url(/app/fonts/inter-latin-400.woff2); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url(/app/fonts/inter-latin-600.woff2); }
@font-face { font-family: Inter; font-weight: 700; font-display: swap; src: url(/app/fonts/inter-latin-700.woff2); }
:root {
  color-scheme: light dark;
  --canvas: #f9fafb; --card: #ffffff; --inset: #f3f4f6; --line: #e5e7eb;
  --text: #111827; --secondary: #374151; --quiet: #6b7280;
  --action: #0f172a; --on-action: #ffffff;
  --link: #2563eb; --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #101010; --card: #1f1f1f; --inset: #2c2c2e; --line: #2e2e33;
    --text: #f3f4f6; --secondary: #d1d5db; --quiet: #9ca3af;
    --action: #e2e8f0; --on-action: #0f172a;
    --link: #60a5fa; --danger: #f87171;
  }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  max-width: 432px; margin: 0 auto; padding: clamp(24px, 12vh, 160px) 16px 24px;
  background: var(--canvas); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Inter, system-ui, sans-serif;
}
header {
  display: flex; align-items: center; justify-content: center; gap: 10px;
  margin-bottom: 24px; font-size: 1.125rem; font-weight: 700;
}
svg { width: 32px; fill: var(--action); }
path { fill: var(--on-action); }
main, section, form { display: grid; gap: 14px; }
section { padding: 24px; border: 1px solid var(--line); border-radius: 14px; background: var(--card); }
h1 { font-size: 1.375rem; line-height: 1.3; }
h2 { font-size: 1rem; }
p { color: var(--secondary); }
strong { color: var(--text); font-weight: 600; }
small { color: var(--quiet); font-size: 0.8125rem; }
label { display: grid; gap: 6px; font-size: 0.875rem; font-weight: 600; }
input, button, .button { min-height: 48px; padding: 11px 14px; border-radius: 12px; font: inherit; }
input {
  width: 100%; border: 1px solid var(--quiet); background: var(--card); color: inherit;
  font-size: 1rem; font-weight: 400;
}
input[aria-invalid] { border-color: var(--danger); }
button, .button {
  border: 1px solid transparent; background: var(--action); color: var(--on-action);
  font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
:is(button, .button):hover { opacity: 0.88; }
:is(button, .button):active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid]:focus-visible { outline-color: var(--danger); }
.secondary { background: var(--inset); color: var(--text); }
.code {
  color: var(--text); font-size: 1.5rem; font-weight: 600; letter-spacing: 0.2em;
  font-variant-numeric: tabular-nums; text-align: center;
}
[role=alert] { margin-top: -6px; color: var(--danger); font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; justify-content: center; }
nav :is(button, .button) { padding: 12px 10px; background: none; color: var(--link); font-size: 0.875rem; line-height: 22px; }
`;
