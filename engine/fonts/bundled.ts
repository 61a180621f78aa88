/** The families that ship with the app, by the id that a text's `fontId` names them with. */
export const BUNDLED_FAMILIES = {
  sans: 'Noto Sans',
  serif: 'Lora',
  mono: 'JetBrains Mono',
  marker: 'Shantell Sans',
  script: 'Caveat',
} as const;

export type BundledId = keyof typeof BUNDLED_FAMILIES;

/** What a `fontId` of `null` means, and what stands in for a font that is not there. */
export const DEFAULT_FONT: BundledId = 'sans';

export const isBundledFont = (fontId: string): fontId is BundledId => Object.hasOwn(BUNDLED_FAMILIES, fontId);

export type FallbackId = BundledId | 'arabic' | 'hebrew' | 'emoji' | 'chinese' | 'japanese' | 'korean';

const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u;
const HANGUL = /\p{Script=Hangul}/u;
const HAN_OR_ITS_PUNCTUATION = /[\p{Script=Han}\u3000-\u30ff\uff00-\uffef]/u;
const ARABIC = /[\u0600-\u08ff\ufb50-\ufdff\ufe70-\ufeff]/;
const HEBREW = /[\u0590-\u05ff\ufb1d-\ufb4f]/;
const PICTOGRAPH = /[\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}\u20e3]/u;

/** Han characters are drawn differently in each language, which the text around them gives away. */
export function hanFallbacks(text: string): FallbackId[] {
  if (KANA.test(text)) return ['japanese', 'chinese'];
  return HANGUL.test(text) ? ['korean', 'chinese', 'japanese'] : ['chinese', 'japanese'];
}

/** The families to try for a grapheme that the chosen font lacks. Only its own script's are named, since some are large. */
export function fallbacksFor(grapheme: string, han: readonly FallbackId[]): readonly FallbackId[] {
  if (PICTOGRAPH.test(grapheme)) return ['sans', 'emoji', 'mono'];
  if (HEBREW.test(grapheme)) return ['hebrew'];
  if (ARABIC.test(grapheme)) return ['arabic'];
  if (HANGUL.test(grapheme)) return ['korean'];
  return HAN_OR_ITS_PUNCTUATION.test(grapheme) ? han : ['sans', 'mono', 'japanese'];
}
