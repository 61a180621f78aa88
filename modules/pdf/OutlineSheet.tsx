import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { ListRow } from '@/components/ListRow';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';
import { askHost } from '@/services/pdf/askHost';
import type { OutlineItem } from '@/services/pdf/protocol';
import { storedPdf } from '@/services/pdf/storedPdfs';

import { pdfFailure, reportPdfFailure } from './pdfFailure';
import { followPdfLink } from './pdfLinks';
import { useSourcePdf } from './useSourcePdf';

/** Deeper items are indented no further, so that a phone has room for their titles. */
const DEEPEST_INDENT = 4;

export function OutlineSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const assetId = useSourcePdf();
  const pages = useWatched(editor.document.pages);
  const [items, setItems] = useState<readonly OutlineItem[]>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => {
    if (!assetId) return;
    storedPdf(assetId)
      .then((file) => askHost('outline', file))
      .then(setItems, (error: unknown) => setFailure(pdfFailure(error)));
  }, [assetId]);

  const renderItem = ({ item: { title, depth, link } }: { item: OutlineItem }): ReactElement => {
    const pageNo = 'destination' in link && link.destination?.pageNo;
    const number = pageNo && pages.findIndex(({ pdfPageNo }) => pdfPageNo === pageNo) + 1;
    return (
      <View style={{ paddingLeft: Math.min(depth, DEEPEST_INDENT) * SPACE.lg }}>
        <ListRow
          label={title || t('pdf.untitled')}
          trailing={
            <Typography variant="label" tone="muted">
              {number || ''}
            </Typography>
          }
          onPress={() => {
            onClose();
            followPdfLink(editor, link).catch(reportPdfFailure);
          }}
        />
      </View>
    );
  };
  return (
    <Sheet tall title={t('pdf.outline')} onClose={onClose}>
      {failure && <BlankSlate glyph="alert-circle" title={t('pdf.outlineUnreadable')} hint={failure} />}
      {!items && !failure && <ProgressMeter label={t('pdf.outline')} />}
      {items && (
        <FlashList
          data={items}
          renderItem={renderItem}
          ListEmptyComponent={
            <BlankSlate glyph="list" title={t('pdf.noOutline')} hint={t('pdf.noOutlineHint')} />
          }
        />
      )}
    </Sheet>
  );
}
