import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { cardStyle } from '@/components/cardStyle';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Typography } from '@/components/Typography';
import { FONT, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import type { SearchResult } from '@/services/storage/search';

interface Props {
  readonly result: SearchResult;
  readonly onOpen: () => void;
}

export function ResultCard({ result: { title, coverColor, page, snippet }, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marked = snippet.map(({ text, isMatch }, at) => (
    <Text key={at} style={isMatch && styles.match}>
      {text}
    </Text>
  ));
  return (
    <Tappable testID="search-result" style={styles.card} onPress={onOpen}>
      <View style={[styles.cover, { backgroundColor: coverColor }]} />
      <View style={styles.text}>
        <Row>
          <Typography variant="strong" numberOfLines={1} style={styles.text}>
            {page ? title : marked}
          </Typography>
          <Typography variant="label" tone="accentText">
            {page ? t('pages.page', { number: page.number }) : t('search.notebook')}
          </Typography>
        </Row>
        {page && (
          <Typography variant="detail" tone="muted" numberOfLines={2}>
            {marked}
          </Typography>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...cardStyle(palette),
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACE.sm,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  cover: { width: SPACE.xxl, height: SPACE.huge, borderRadius: SPACE.xs },
  text: { flex: 1, gap: SPACE.xs },
  match: { fontFamily: FONT.bold, color: palette.ink, backgroundColor: palette.accentWash },
}));
