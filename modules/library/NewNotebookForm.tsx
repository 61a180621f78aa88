import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { Labeled } from '@/components/Labeled';
import { reportUnsaved } from '@/components/notices';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { COVER_COLORS } from '@/constants/paper';
import { newNotebook } from '@/engine/library/newNotebook';
import { PAGE_SIZES, type PageSize } from '@/engine/model/notebook';
import { pageDimensions, type Paper } from '@/engine/model/page';
import { templateSetups, type Template } from '@/engine/planner/sequence';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsTablet } from '@/hooks/useIsTablet';
import { PaperChoice, TemplateFields } from '@/modules/pages';
import { useTemplateDefaults } from '@/modules/planner';
import { storeNotebook } from '@/services/storage/storeNotebook';

import { checkedLabel, LabelFields, type NotebookLabel } from './LabelFields';
import { librarySlice } from './librarySlice';

export function NewNotebookForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const count = useSelector(librarySlice.selectors.selectLibrary).notebooks?.length ?? 0;
  const [label, setLabel] = useState<NotebookLabel>({
    title: '',
    coverColor: COVER_COLORS[count % COVER_COLORS.length],
  });
  const [paper, setPaper] = useState<Paper>('lined');
  const defaults = useTemplateDefaults();
  const [template, setTemplate] = useState<Template>();
  const [pageSize, setPageSize] = useState<PageSize>(isTablet ? 'a4' : 'phone');
  const [landscape, setLandscape] = useState(false);
  const [status, setStatus] = useState<'editing' | 'refused' | 'creating'>('editing');

  const choosePaper = (next: Paper): void => {
    setPaper(next);
    setTemplate(undefined);
  };
  const create = (): void => {
    if (status === 'creating') return;
    const checked = checkedLabel(label);
    setStatus(checked ? 'creating' : 'refused');
    if (!checked) return;
    const sheet = { ...pageDimensions(pageSize, landscape), paper };
    const pages = template ? templateSetups(sheet, template) : [sheet];
    const contents = newNotebook({ ...checked, paperDefault: paper, pageSize }, pages);
    storeNotebook(contents).then(
      () => navigation.replace('Editor', { notebookId: contents.notebook.id }),
      (error: unknown) => {
        setStatus('editing');
        reportUnsaved(error);
      },
    );
  };

  return (
    <Screen
      overline={t('library.title')}
      title={t('library.new')}
      onBack={navigation.goBack}
      footer={
        <Button variant="primary" label={t('library.create')} busy={status === 'creating'} onPress={create} />
      }
    >
      <LabelFields value={label} submitted={status === 'refused'} onChange={setLabel} onSubmit={create} />
      <Labeled label={t('pages.paper')}>
        <PaperChoice value={template ? undefined : paper} onChange={choosePaper} />
      </Labeled>
      <TemplateFields value={template} defaults={defaults} onChange={setTemplate} />
      <Labeled label={t('library.size')}>
        <SegmentedControl
          label={t('library.size')}
          choices={PAGE_SIZES.map((value) => ({ value, label: t(`library.sizes.${value}`) }))}
          value={pageSize}
          onChange={setPageSize}
        />
        <SegmentedControl
          label={t('library.orientation')}
          choices={[
            { value: false, label: t('library.upright') },
            { value: true, label: t('library.landscape') },
          ]}
          value={landscape}
          onChange={setLandscape}
        />
      </Labeled>
    </Screen>
  );
}
