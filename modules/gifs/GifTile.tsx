import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { GIF_SEARCH } from '@/constants/catalogue';
import { IMAGE_BACKING } from '@/constants/media';
import { RADIUS, SPACE } from '@/constants/theme';
import type { Gif } from '@/engine/api/catalogue';
import { gifAddress } from '@/services/api/catalogue';

interface Props {
  readonly gif: Gif;
  readonly onPress: () => void;
}

export function GifTile({ gif, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable aria-label={t('gifs.place', { title: gif.title })} style={styles.tile} onPress={onPress}>
      <Image
        source={{ uri: gifAddress(gif) }}
        recyclingKey={gif.id}
        accessibilityLabel={gif.title}
        contentFit="contain"
        style={styles.picture}
      />
      <Typography variant="label" numberOfLines={1}>
        {gif.title}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.xs, gap: SPACE.xs },
  picture: { height: GIF_SEARCH.pictureSide, borderRadius: RADIUS.control, backgroundColor: IMAGE_BACKING },
});
