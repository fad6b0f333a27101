import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayConnect, webAddress } from './addressRules';

const reaches = (address: string, allow: string[] = [], port = 80) =>
  mayConnect({ host: 'wiki.example', port, address }, allow);

test.each([
  '0.0.0.0',
  '127.0.0.1',
  '127.8.9.10',
  '10.1.2.3',
  '172.16.0.1',
  '172.31.255.255',
  '192.168.1.1',
  '169.254.10.20',
  '100.64.0.1',
  '198.18.0.1',
  '224.0.0.1',
  '255.255.255.255',
  '::',
  '::1',
  'fe80::1',
  'fe80::1%eth0',
  'fd12::1',
  'fec0::1',
  'ff02::1',
  '::a00:1',
  '64:ff9b::a00:1',
  '2002:a00:1::',
  '2001::1',
  'not an address',
])('%s is out of bounds', address => {
  expect(reaches(address)).toBe(false);
});

test.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1'])(
  '%s is public',
  address => {
    expect(reaches(address)).toBe(true);
  },
);

test('an IPv4 address is judged alike in its IPv6 spelling', () => {
  fc.assert(
    fc.property(fc.ipV4(), ip => reaches(`::ffff:${ip}`) === reaches(ip)),
  );
});

test('the allow list opens one port of one host, by name or address', () => {
  expect(reaches('10.0.0.5', ['Wiki.example:80'])).toBe(true);
  expect(reaches('10.0.0.5', ['10.0.0.5:80'])).toBe(true);
  expect(reaches('fd12::1', ['[fd12::1]:80'])).toBe(true);
  expect(reaches('10.0.0.5', ['wiki.example:80'], 8080)).toBe(false);
  expect(reaches('10.0.0.5', ['other.example:80', '10.0.0.50:80'])).toBe(false);
});

test.each([
  'file:///notes.txt',
  'ftp://example.org/',
  'data:text/html,hi',
  'https://me:secret@example.org/',
  'example',
])('%s is no web address', text => {
  expect(webAddress(text)).toBeUndefined();
});
