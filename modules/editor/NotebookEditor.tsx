import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/BlankSlate';
import { Screen } from '@/components/Screen';
import { useAppNavigation, type Routes } from '@/hooks/useAppNavigation';
import { EditorContext } from '@/modules/notebook';

import { useOpenedEditor } from './useOpenedEditor';
import { Workspace } from './Workspace';

export function NotebookEditor({ notebookId, pageId }: Routes['Editor']): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { editor, failure } = useOpenedEditor(notebookId);
  if (failure) {
    return (
      <Screen overline={t('library.title')} title={t('editor.title')} onBack={navigation.goBack}>
        <BlankSlate glyph="alert-circle" title={t('editor.cannotOpen')} hint={failure} />
      </Screen>
    );
  }
  if (!editor) return null;
  return (
    <EditorContext value={editor}>
      <Workspace askedPageId={pageId} />
    </EditorContext>
  );
}
