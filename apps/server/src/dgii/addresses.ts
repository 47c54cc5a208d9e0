import ipaddr from 'ipaddr.js';

/** A server that uses the simulator reaches only its own machine, so that it can never post to a real taxpayer. */
export type Reach = 'internet' | 'loopback';

export function mayConnect(reach: Reach, address: string): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  if (reach === 'loopback') return parsed.range() === 'loopback';
  // Outside 2000::/3, IPv6 is unassigned or stands for an IPv4 address.
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(ipaddr.parseCIDR('2000::/3')));
}

/** The URL of a service under a base from DGII's directory, if it may be called. A name is judged when resolved. */
export function peerUrl(reach: Reach, base: string, path: string): URL | null {
  // The directory holds some addresses with no scheme, and some with the service's path already on them.
  const text = base.includes('://') ? base : `https://${base}`;
  if (!URL.canParse(text)) return null;
  const url = new URL(text);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const isSecure = url.protocol === 'https:' || (reach === 'loopback' && url.protocol === 'http:');
  if (!isSecure || url.username || url.password || (ipaddr.isValid(host) && !mayConnect(reach, host))) return null;
  url.pathname = url.pathname.replace(/\/fe\/\w+\/api\/\w+\/?$|\/$/i, '') + path;
  return url;
}
