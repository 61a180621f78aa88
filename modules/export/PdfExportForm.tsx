import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { ProgressMeter } from '@/components/ProgressMeter';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { parsePageRange } from '@/engine/export/pageRange';
import { useWatched } from '@/hooks/useWatched';
import { fileNameFor } from '@/modules/files';
import { useEditor } from '@/modules/notebook';
import { PDF_MIME, ViewerSheet } from '@/modules/pdf';
import { outsideFiles } from '@/services/files/outsideFiles';
import { deviceViewer } from '@/services/pdf/deviceViewer';
import type { PdfFile } from '@/services/pdf/protocol';

import type { PdfExport } from './exportPdf';
import { selectIncludePaper } from './exportSlice';
import { PaperSwitch } from './PaperSwitch';
import { usePdfExport } from './usePdfExport';

const SCOPES = ['all', 'range'] as const;

export function PdfExportForm({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { document } = useEditor();
  const pages = useWatched(document.pages);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const [typed, setTyped] = useState('');
  const [rangeError, setRangeError] = useState<string>();
  const [includePaper, setIncludePaper] = useState(useSelector(selectIncludePaper));
  const [previewed, setPreviewed] = useState<PdfFile>();
  const { progress, start, cancel } = usePdfExport();
  const viewer = deviceViewer;

  const run = (deliver: PdfExport['deliver']): void => {
    const range = parsePageRange(scope === 'all' ? '1-' : typed, pages.length);
    if ('fault' in range) return setRangeError(t(`export.faults.${range.fault}`, { total: pages.length }));
    start({ pageIds: range.numbers.map((number) => pages[number - 1].id), includePaper, deliver });
  };
  const share = (): void =>
    run((chunks) =>
      outsideFiles.share(fileNameFor(document.notebook.get().title, '.pdf'), PDF_MIME, chunks).then(onClose),
    );

  if (progress !== undefined) {
    return (
      <>
        <ProgressMeter label={t('export.progress')} progress={progress || undefined} />
        <Button label={t('common.cancel')} onPress={cancel} />
      </>
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('export.scope')}
        choices={SCOPES.map((value) => ({ value, label: t(`export.scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'range' && (
        <TextField
          label={t('export.range')}
          placeholder={t('export.rangeExample')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          value={typed}
          error={rangeError}
          onChangeText={(text) => {
            setTyped(text);
            setRangeError(undefined);
          }}
          onSubmitEditing={share}
        />
      )}
      {pages.some(({ paper }) => paper !== 'blank') && (
        <PaperSwitch value={includePaper} onChange={setIncludePaper} />
      )}
      <Button variant="primary" glyph="file-text" label={t('export.pdf')} onPress={share} />
      {viewer && (
        <Button
          glyph="printer"
          label={t('export.preview')}
          onPress={() =>
            run(async (chunks, password) => setPreviewed({ uri: await viewer.stage(chunks), password }))
          }
        />
      )}
      {viewer && previewed && (
        <ViewerSheet
          printable
          title={t('export.preview')}
          viewer={viewer}
          file={previewed}
          onClose={() => setPreviewed(undefined)}
        />
      )}
    </>
  );
}
