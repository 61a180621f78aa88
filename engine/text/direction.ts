import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

const MAY_RUN_RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;
/** The library reads UTF-16 units, and would take each half of an emoji for a left-to-right letter. */
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]/g;

const withNeutralEmoji = (text: string): string => text.replace(EMOJI, '\ufffc\ufffc');

/** A paragraph runs the way that its first letter does. */
export function isRightToLeft(paragraph: string): boolean {
  if (!MAY_RUN_RIGHT_TO_LEFT.test(paragraph)) return false;
  for (const character of withNeutralEmoji(paragraph)) {
    const type = bidi.getBidiCharTypeName(character);
    if (type === 'L' || type === 'R' || type === 'AL') return type !== 'L';
  }
  return false;
}

/** Unicode's embedding level of each unit. Odd levels run right to left. */
export const levelsOf = (text: string, rtl: boolean): Uint8Array =>
  rtl || MAY_RUN_RIGHT_TO_LEFT.test(text)
    ? bidi.getEmbeddingLevels(withNeutralEmoji(text), rtl ? 'rtl' : 'ltr').levels
    : new Uint8Array(text.length);

/** A line's items from left to right. */
export function inVisualOrder<Item extends { readonly level: number }>(items: readonly Item[]): Item[] {
  const order = [...items];
  for (let level = items.reduce((most, item) => Math.max(most, item.level), 0); level > 0; level--) {
    for (let from = 0; from < order.length; from++) {
      let to = from;
      while (to < order.length && order[to].level >= level) to++;
      order.splice(from, to - from, ...order.slice(from, to).reverse());
      from = to;
    }
  }
  return order;
}
