/** Addresses that lead somewhere else, or nowhere, from a customer's own phone. */
const LOCAL_HOSTS = [
  /^[^.[]+$/,
  /\.(localhost|local|lan|internal|home\.arpa)$/,
  /^(0|10|127|169\.254|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+$/,
  /^\[(::1?\]|f[cde][\da-f]{2}:)/,
];

/** Where a customer can open a document with no account, if the server has an address that they can reach. */
export function publicLink(publicUrl: string | null, { publicPath }: { publicPath: string }): string | undefined {
  const host = publicUrl?.toLowerCase().replace(/^https?:\/\/|:\d+$/g, '');
  return host && !LOCAL_HOSTS.some((pattern) => pattern.test(host)) ? publicUrl + publicPath : undefined;
}
