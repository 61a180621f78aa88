import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DrawingImage } from '@/canvas/DrawingImage';
import { ChoiceTiles } from '@/components/ChoiceTiles';
import { RADIUS } from '@/constants/theme';
import { createPage, PAPERS, type Paper, type PaperColor } from '@/engine/model/page';
import { paperDrawing } from '@/engine/paper/paperDrawing';
import { themedStyles } from '@/hooks/useTheme';

const PREVIEW = { width: 44, height: 60 };

function PaperPreview({
  paper,
  paperColor,
}: {
  readonly paper: Paper;
  readonly paperColor: PaperColor;
}): ReactElement {
  const styles = useStyles();
  const ops = paperDrawing(createPage({ ...PREVIEW, spacing: 6, paper, paperColor }, ''));
  return (
    <View style={styles.sheet}>
      <DrawingImage ops={ops} {...PREVIEW} />
    </View>
  );
}

interface Props {
  readonly value: Paper | undefined;
  readonly paperColor?: PaperColor;
  readonly onChange: (paper: Paper) => void;
}

export function PaperChoice({ value, paperColor = 'white', onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceTiles
      label={t('pages.paper')}
      choices={PAPERS.map((paper) => ({ value: paper, label: t(`pages.papers.${paper}`) }))}
      value={value}
      onChange={onChange}
      renderPicture={(paper) => <PaperPreview paper={paper} paperColor={paperColor} />}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: { overflow: 'hidden', borderRadius: RADIUS.small, borderWidth: 1, borderColor: palette.line },
}));
