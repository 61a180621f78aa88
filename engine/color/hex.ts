/** `#RRGGBB` from 3 or 6 hex digits as people type or paste them, or nothing. */
export function parseHex(typed: string): string | undefined {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(typed.normalize('NFKC').trim().toUpperCase())?.[1];
  return digits && `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
