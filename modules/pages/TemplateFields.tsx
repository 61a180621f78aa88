import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { Labeled } from '@/components/Labeled';
import { TEMPLATE_KINDS, type PaperColor } from '@/engine/model/page';
import { isDated, type Template } from '@/engine/planner/sequence';
import { StartDayField } from '@/modules/planner';

import { PagePreview } from './PagePreview';

interface Props {
  readonly value: Template | undefined;
  /** What a template starts from when none is chosen yet. */
  readonly defaults: Omit<Template, 'kind'>;
  readonly paperColor?: PaperColor;
  readonly onChange: (template: Template) => void;
}

export function TemplateFields({ value, defaults, paperColor = 'white', onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { day, weekStart, language } = value && isDated(value.kind) ? value : defaults;
  return (
    <>
      <Labeled label={t('planner.template')}>
        <ChoiceTiles
          label={t('planner.template')}
          choices={TEMPLATE_KINDS.map((kind) => ({ value: kind, label: t(`planner.templates.${kind}`) }))}
          value={value?.kind}
          onChange={(kind) => onChange({ kind, day, weekStart, language })}
          renderPicture={(kind) => (
            <PagePreview
              templateKind={kind}
              templateDate={day}
              weekStart={weekStart}
              language={language}
              paperColor={paperColor}
            />
          )}
        />
      </Labeled>
      {value && isDated(value.kind) && (
        <StartDayField template={value} onChange={(next) => onChange({ ...value, day: next })} />
      )}
    </>
  );
}
