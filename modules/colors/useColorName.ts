import { useTranslation } from 'react-i18next';

import { colorWords } from '@/engine/color/colorWords';

/** Gives a function from `#RRGGBB` to a name that can be spoken, such as "Dark blue". */
export function useColorName(): (color: string) => string {
  const { t } = useTranslation();
  return (color) => {
    const { hue, shade } = colorWords(color);
    const name = t(`colors.shades.${shade}`, { hue: t(`colors.hues.${hue}`) });
    return name.charAt(0).toUpperCase() + name.slice(1);
  };
}
