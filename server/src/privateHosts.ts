import ipaddr from 'ipaddr.js';

const PRIVATE_NAME = /^[^.]*$|\.(localhost|local|lan|internal|home\.arpa)$/i;

function rangeOf(hostname: string): string | undefined {
  const bare = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(bare) ? ipaddr.process(bare).range() : undefined;
}

export function isLoopbackHost(hostname: string): boolean {
  return hostname === 'localhost' || rangeOf(hostname) === 'loopback';
}

/** Whether the name alone shows that traffic to it stays off the internet. */
export function isPrivateHost(hostname: string): boolean {
  const range = rangeOf(hostname);
  return range ? range !== 'unicast' : PRIVATE_NAME.test(hostname);
}
