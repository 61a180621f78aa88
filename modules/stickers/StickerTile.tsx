import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DrawingImage } from '@/canvas/DrawingImage';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { IMAGE_BACKING } from '@/constants/media';
import { RADIUS, SPACE } from '@/constants/theme';
import type { DrawOp } from '@/engine/drawing/ops';
import { rectAt } from '@/engine/geometry/rect';
import { longestSide, scaledPixels } from '@/engine/images/size';
import type { Sticker } from '@/services/storage/stickers';

const PICTURE_SIDE = 96;

interface Props {
  readonly sticker: Sticker;
  readonly onPlace: () => void;
  readonly onEdit: () => void;
}

export function StickerTile({ sticker, onPlace, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { assetId, name } = sticker;
  const { width, height } = scaledPixels(sticker, PICTURE_SIDE / longestSide(sticker));
  const ops = useMemo(
    (): DrawOp[] => [{ type: 'image', assetId, rect: rectAt(0, 0, width, height) }],
    [assetId, width, height],
  );
  return (
    <View style={styles.tile}>
      <Tappable aria-label={t('stickers.place', { name })} style={styles.picture} onPress={onPlace}>
        <DrawingImage ops={ops} width={width} height={height} />
      </Tappable>
      <Row gap={0}>
        <Typography variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </Typography>
        <IconButton glyph="more-horizontal" label={t('stickers.options', { name })} onPress={onEdit} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACE.xs },
  picture: {
    height: PICTURE_SIDE + 2 * SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: IMAGE_BACKING,
  },
  name: { flex: 1, paddingLeft: SPACE.xs },
});
