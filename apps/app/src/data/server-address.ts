export type AddressProblem = 'not_an_address' | 'needs_https';

interface ServerAddress {
  origin: string;
  isEncrypted: boolean;
  /** It means "this device", so no other device can use it. */
  isLoopback: boolean;
}

const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]{0,252}|\[[0-9a-f:]{2,39}\])(?::(\d{1,5}))?(?:[/?#]\S*)?$/;
const HIGHEST_PORT = 65_535;
const OCTET = String.raw`\.(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)`;
const LOOPBACK = new RegExp(String.raw`^(localhost|\[::1\]|127(${OCTET}){3})$`);
const OWN_NETWORK = new RegExp(
  String.raw`^((10${OCTET}|172\.(1[6-9]|2\d|3[01])|192\.168)(${OCTET}){2}|[a-z0-9-]+\.local)$`,
);

/**
 * Reads what was typed or scanned; a path is dropped. Plain HTTP is only for a shop's own network, where a server seldom
 * has a certificate. Android cannot limit it to ranges of addresses, so the limit is here.
 */
export function readServerAddress(text: string): ServerAddress | AddressProblem {
  const [, typedScheme, host, port] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host || (port && (Number(port) < 1 || Number(port) > HIGHEST_PORT))) return 'not_an_address';
  const isLoopback = LOOPBACK.test(host);
  const isNearby = isLoopback || OWN_NETWORK.test(host);
  const scheme = typedScheme ?? (isNearby ? 'http' : 'https');
  if (scheme === 'http' && !isNearby) return 'needs_https';
  return { origin: `${scheme}://${host}${port ? `:${port}` : ''}`, isEncrypted: scheme === 'https', isLoopback };
}
