import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { reportUnsaved } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import type { Notebook } from '@/engine/model/notebook';
import { relabel } from '@/modules/notebook';

import { checkedLabel, LabelFields, type NotebookLabel } from './LabelFields';
import { binNotebook, duplicateNotebook } from './notebookActions';

interface Props extends Closable {
  readonly notebook: Notebook;
}

function RenameSheet({ notebook, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [label, setLabel] = useState<NotebookLabel>(notebook);
  const save = (): void => {
    const checked = checkedLabel(label);
    if (checked) relabel(notebook.id, checked).then(onClose, reportUnsaved);
  };
  return (
    <Sheet title={t('library.rename')} onClose={onClose}>
      <LabelFields value={label} submitted onChange={setLabel} onSubmit={save} />
      <Button variant="primary" label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

export function NotebookMenu({ notebook, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [renaming, setRenaming] = useState(false);
  if (renaming) return <RenameSheet notebook={notebook} onClose={onClose} />;
  const run = (action: (notebook: Notebook) => Promise<void>): void => {
    onClose();
    action(notebook).catch(reportUnsaved);
  };
  return (
    <Sheet title={notebook.title} onClose={onClose}>
      <ListRow glyph="edit-3" label={t('library.rename')} onPress={() => setRenaming(true)} />
      <ListRow glyph="copy" label={t('library.duplicate')} onPress={() => run(duplicateNotebook)} />
      <ListRow glyph="trash-2" danger label={t('common.delete')} onPress={() => run(binNotebook)} />
    </Sheet>
  );
}
