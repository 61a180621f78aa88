import { PAGE_RANGE_MAX_LENGTH } from '@/constants/pdf';

type RangeFault = 'empty' | 'unreadable' | 'outside' | 'backwards';

type PageRange = { readonly numbers: number[] } | { readonly fault: RangeFault };

const PART = /^(\d*)(-?)(\d*)$/;

/** Arabic-Indic and Persian digits both begin at a multiple of 16. */
const withPlainDigits = (text: string): string =>
  text.normalize('NFKC').replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => `${digit.charCodeAt(0) % 16}`);

/** Reads text such as `1-3, 7` or `5-` into page numbers from 1, each once and in the notebook's order. */
export function parsePageRange(text: string, pageCount: number): PageRange {
  if (text.length > PAGE_RANGE_MAX_LENGTH) return { fault: 'unreadable' };
  const parts = withPlainDigits(text)
    .replace(/\s+/g, ' ')
    .replace(/ ?[-\u2010-\u2015\u2212~\u301c] ?/g, '-')
    .split(/[ ,;\u3001\u060c]+/)
    .filter(Boolean);
  if (!parts.length) return { fault: 'empty' };

  const chosen = new Uint8Array(pageCount + 1);
  for (const part of parts) {
    const [, from, dash, to] = PART.exec(part) ?? [];
    if (!from && !to) return { fault: 'unreadable' };
    const first = Number(from || 1);
    const last = dash ? Number(to || pageCount) : first;
    if (Math.min(first, last) < 1 || Math.max(first, last) > pageCount) return { fault: 'outside' };
    if (first > last) return { fault: 'backwards' };
    chosen.fill(1, first, last + 1);
  }
  return { numbers: [...chosen.keys()].filter((number) => chosen[number]) };
}
