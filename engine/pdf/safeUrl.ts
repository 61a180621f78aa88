import { URL_MAX_LENGTH } from '@/constants/pdf';

const WEB = /^https?:\/\/[^\s/\\?#]+([/?#]|$)/i;
const MAIL = /^mailto:[^\s@]+@\S/i;
const BARE_MAIL = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const BARE_HOST = /^(localhost|[^\s.:/\\?#@]+(\.[^\s.:/\\?#@]+)+)(:\d+)?([/?#]|$)/i;
const CONTROL = /\p{Cc}/u;

/** The http, https or mailto address that the text stands for, such as `example.com`. Nothing for any other text. */
export function safeUrl(typed: string): string | undefined {
  const text = typed.trim();
  if (text.length > URL_MAX_LENGTH || CONTROL.test(text)) return undefined;
  const address = text.replaceAll(' ', '%20');
  // Android matches schemes by case.
  if (WEB.test(text) || MAIL.test(text)) return address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
  if (BARE_MAIL.test(text)) return `mailto:${address}`;
  return BARE_HOST.test(text) ? `https://${address}` : undefined;
}
