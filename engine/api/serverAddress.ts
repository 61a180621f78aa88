const ADDRESS = /^(?:(https?):\/\/)?((?:[\p{L}\d.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(\/[^\s?#]*)?$/iu;
const THIS_DEVICE = /^(localhost|127\.0\.0\.1|\[::1\])(:|$)/i;

/** A server's address as people type it, with a scheme and no slash at the end. Nothing if it is not an address. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme, host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host) return undefined;
  const origin = `${scheme ?? (THIS_DEVICE.test(host) ? 'http' : 'https')}://${host}`;
  return origin.toLowerCase() + path.replace(/\/+$/, '');
}
