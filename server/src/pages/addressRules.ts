import ipaddr from 'ipaddr.js';

export interface Destination {
  /** As the link spells it: a name or an IP address, without brackets. */
  host: string;
  port: number;
  /** An IP address that the host resolved to. */
  address: string;
}

const GLOBAL_IPV6 = ipaddr.IPv6.parseCIDR('2000::/3');

/** Whether page reading may connect. `allow` lists private `host:port` pairs. */
export function mayConnect(
  { host, port, address }: Destination,
  allow: readonly string[],
): boolean {
  const spellings = [host, address].map(name => hostAndPort(name, port));
  return (
    isPublic(address) ||
    allow.some(entry => spellings.includes(entry.toLowerCase()))
  );
}

/** The address of a web page, or nothing for another scheme or one with a login. */
export function webAddress(text: string, base?: URL): URL | undefined {
  const url = URL.parse(text, base?.href);
  return url && /^https?:$/.test(url.protocol) && !url.username && !url.password
    ? url
    : undefined;
}

export function siteOf(url: URL): string {
  return url.hostname.replace(/^www\./, '');
}

function isPublic(address: string): boolean {
  if (!ipaddr.isValid(address)) {
    return false;
  }
  const ip = ipaddr.process(address);
  return (
    ip.range() === 'unicast' &&
    (ip instanceof ipaddr.IPv4 || ip.match(GLOBAL_IPV6))
  );
}

function hostAndPort(host: string, port: number): string {
  return `${host.includes(':') ? `[${host}]` : host}:${port}`.toLowerCase();
}
