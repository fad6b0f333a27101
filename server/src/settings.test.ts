import { expect, test } from 'vitest';
import { readSettings } from './settings';

const good = {
  DATABASE_URL: 'postgres://binnacle@localhost/binnacle',
  SECRET_KEY: 'k'.repeat(32),
  MODEL_URL: 'http://localhost:11434/v1/',
  MODEL_NAME: 'small',
  OIDC_ISSUER: 'https://id.example.org/application/o/binnacle/',
  OIDC_CLIENT_ID: 'binnacle',
};

test('defaults are filled in, and an empty value counts as unset', () => {
  expect(
    readSettings({ ...good, PORT: '', ALLOWED_EMAILS: 'A@x.org, @y.org' }),
  ).toMatchObject({
    PUBLIC_URL: 'http://localhost:4100',
    MODEL_URL: 'http://localhost:11434/v1',
    MODEL_CONTEXT: 4096,
    MODEL_CONCURRENCY: 1,
    OIDC_ISSUER: good.OIDC_ISSUER,
    ALLOWED_EMAILS: ['a@x.org', '@y.org'],
  });
});

test('every fault is named at once, without its value', () => {
  const read = () => readSettings({ SECRET_KEY: 'hunter2', PORT: 'many' });
  for (const name of [
    'DATABASE_URL',
    'PORT',
    'SECRET_KEY',
    'MODEL_URL',
    'SMTP_URL',
  ]) {
    expect(read).toThrow(name);
  }
  expect(read).not.toThrow('hunter2');
});

test.each([
  ['SEARCH_URL', 'http://search.example.org'],
  ['MODEL_URL', 'http://models.example.org/v1'],
  ['WEATHER_URL', 'localhost:8080'],
  ['PUBLIC_URL', 'http://binnacle.lan'],
  ['PUBLIC_URL', 'https://example.org/binnacle'],
  ['DATABASE_URL', 'postgres://db.example.org/binnacle'],
  ['FETCH_ALLOW', 'wiki.lan'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['HOST', 'https://binnacle.example.org'],
  ['PORT', '70000'],
])('%s=%s is refused', (name, value) => {
  expect(() => readSettings({ ...good, [name]: value })).toThrow(name);
});

test.each(['http://searxng:8080', 'http://[::1]:8080', 'http://nas.local'])(
  'a service at %s needs no TLS',
  url => {
    expect(readSettings({ ...good, SEARCH_URL: url }).SEARCH_URL).toBe(url);
  },
);
