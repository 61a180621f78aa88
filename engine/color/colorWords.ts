import { colord } from 'colord';

/** Each hue's word, up to this many degrees round the wheel. */
const HUES = [
  [14, 'red'],
  [43, 'orange'],
  [66, 'yellow'],
  [90, 'lime'],
  [168, 'green'],
  [190, 'teal'],
  [205, 'sky'],
  [235, 'blue'],
  [255, 'indigo'],
  [290, 'purple'],
  [320, 'magenta'],
  [345, 'pink'],
  [361, 'red'],
] as const;

interface ColorWords {
  readonly hue: (typeof HUES)[number][1] | 'brown' | 'black' | 'gray' | 'white';
  readonly shade: 'pale' | 'light' | 'plain' | 'muted' | 'dark';
}

function neutralWords(lightness: number): ColorWords {
  if (lightness < 16) return { hue: 'black', shade: 'plain' };
  if (lightness > 94) return { hue: 'white', shade: 'plain' };
  return { hue: 'gray', shade: lightness < 38 ? 'dark' : lightness > 68 ? 'light' : 'plain' };
}

function shadeOf(saturation: number, lightness: number): ColorWords['shade'] {
  if (lightness > 82) return 'pale';
  if (lightness > 68) return 'light';
  if (lightness < 34) return 'dark';
  return saturation < 40 ? 'muted' : 'plain';
}

/** The two words that a colour's spoken name is built from. */
export function colorWords(hex: string): ColorWords {
  const { h, s, l } = colord(hex).toHsl();
  const chroma = s * (1 - Math.abs(l / 50 - 1));
  if (chroma < (l > 82 ? 6 : 15)) return neutralWords(l);
  const [, hue] = HUES.find(([upTo]) => h < upTo) ?? HUES[0];
  if (hue === 'orange' && (l < 38 || (l < 60 && s < 50)))
    return { hue: 'brown', shade: l < 22 ? 'dark' : 'plain' };
  // Red-orange would otherwise share a name with the amber beside it.
  if (hue === 'orange' && l < 44) return { hue, shade: 'dark' };
  if (hue === 'sky' && l < 38) return { hue: 'blue', shade: l < 28 ? 'dark' : 'plain' };
  return { hue, shade: shadeOf(s, l) };
}
