import { readFileSync } from 'node:fs';

const FILES = {
  sans: ['noto-sans', 'NotoSans', true],
  serif: ['lora', 'Lora', true],
  mono: ['jetbrains-mono', 'JetBrainsMono', true],
  marker: ['shantell-sans', 'ShantellSans', true],
  script: ['caveat', 'Caveat'],
  arabic: ['amiri', 'Amiri'],
  hebrew: ['noto-sans-hebrew', 'NotoSansHebrew'],
  emoji: ['noto-emoji', 'NotoEmoji'],
  chinese: ['noto-sans-sc', 'NotoSansSC'],
  japanese: ['noto-sans-jp', 'NotoSansJP'],
  korean: ['noto-sans-kr', 'NotoSansKR'],
};

/** Stands in for canvas/fonts/faces, whose files come through the app's asset server. */
export function bundledFaces(id) {
  const [name, prefix, hasAll] = FILES[id];
  return ['400Regular', ...(hasAll ? ['700Bold', '400Regular_Italic'] : [])].map((style) => ({
    key: `${id}-${style}`,
    weight: parseInt(style),
    italic: style.endsWith('Italic'),
    bytes: async () =>
      new Uint8Array(readFileSync(`node_modules/@expo-google-fonts/${name}/${style}/${prefix}_${style}.ttf`)),
  }));
}

export const facesOf = (fontId) => bundledFaces(fontId ?? 'sans');
