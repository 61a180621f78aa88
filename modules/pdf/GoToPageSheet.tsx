import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { parsePageRange } from '@/engine/export/pageRange';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';
import { PageStrip } from '@/modules/pages';

import { jumpToPage } from './jumps';

/** Goes to a page by its number, or by its picture. */
export function GoToPageSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const { document, stage } = useEditor();
  const pages = useWatched(document.pages);
  const isTablet = useIsTablet();
  const [typed, setTyped] = useState('');
  const [isRefused, setRefused] = useState(false);
  const go = (): void => {
    const range = parsePageRange(typed, pages.length);
    if ('fault' in range) return setRefused(true);
    onClose();
    jumpToPage(stage, pages[range.numbers[0] - 1].id);
  };
  return (
    <Sheet tall title={t('pdf.goToPage')} onClose={onClose}>
      <TextField
        label={t('pdf.pageNumber')}
        placeholder={t('pdf.pageSpan', { total: pages.length })}
        inputMode="numeric"
        enterKeyHint="go"
        value={typed}
        error={isRefused ? t('pdf.noSuchPage', { total: pages.length }) : undefined}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        onSubmitEditing={go}
      />
      {!!typed && <Button variant="primary" label={t('pdf.go')} onPress={go} />}
      <PageStrip columns={isTablet ? 4 : 3} onPick={onClose} />
    </Sheet>
  );
}
