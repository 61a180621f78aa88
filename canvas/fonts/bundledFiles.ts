import arabic from '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf';
import arabicBold from '@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf';
import script from '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf';
import scriptBold from '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf';
import mono from '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
import monoBold from '@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf';
import monoItalic from '@expo-google-fonts/jetbrains-mono/400Regular_Italic/JetBrainsMono_400Regular_Italic.ttf';
import monoBoldItalic from '@expo-google-fonts/jetbrains-mono/700Bold_Italic/JetBrainsMono_700Bold_Italic.ttf';
import serif from '@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf';
import serifBold from '@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf';
import serifItalic from '@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf';
import serifBoldItalic from '@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf';
import emoji from '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf';
import sans from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import sansBold from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import sansItalic from '@expo-google-fonts/noto-sans/400Regular_Italic/NotoSans_400Regular_Italic.ttf';
import sansBoldItalic from '@expo-google-fonts/noto-sans/700Bold_Italic/NotoSans_700Bold_Italic.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf';
import hebrewBold from '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf';
import japanese from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import marker from '@expo-google-fonts/shantell-sans/400Regular/ShantellSans_400Regular.ttf';
import markerBold from '@expo-google-fonts/shantell-sans/700Bold/ShantellSans_700Bold.ttf';
import markerItalic from '@expo-google-fonts/shantell-sans/400Regular_Italic/ShantellSans_400Regular_Italic.ttf';
import markerBoldItalic from '@expo-google-fonts/shantell-sans/700Bold_Italic/ShantellSans_700Bold_Italic.ttf';

import type { FallbackId } from '@/engine/fonts/bundled';

/** Several megabytes each. */
export const LARGE_FALLBACKS = [chinese, japanese, korean];

/** Regular, bold, italic and bold italic, as far as a family has them. Single files, so that no other weight is bundled. */
export const BUNDLED_FILES: Record<FallbackId, readonly number[]> = {
  sans: [sans, sansBold, sansItalic, sansBoldItalic],
  serif: [serif, serifBold, serifItalic, serifBoldItalic],
  mono: [mono, monoBold, monoItalic, monoBoldItalic],
  marker: [marker, markerBold, markerItalic, markerBoldItalic],
  script: [script, scriptBold],
  arabic: [arabic, arabicBold],
  hebrew: [hebrew, hebrewBold],
  emoji: [emoji],
  chinese: [chinese],
  japanese: [japanese],
  korean: [korean],
};
