import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceTiles } from '@/components/ChoiceTiles';
import { Labeled } from '@/components/Labeled';
import { TEMPLATE_KINDS, type PaperColor, type TemplateKind } from '@/engine/model/page';
import type { Day } from '@/engine/planner/days';
import { isDated, type Template } from '@/engine/planner/sequence';
import { StartDayField } from '@/modules/planner';

import { PagePreview } from './PagePreview';

interface Props {
  readonly value: Template | undefined;
  /** What a template starts from unless `value` proposed another. */
  readonly defaults: Omit<Template, 'kind'>;
  readonly paperColor?: PaperColor;
  readonly onChange: (template: Template) => void;
}

export function TemplateFields({ value, defaults, paperColor = 'white', onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [proposed] = useState(value);
  const [pickedDay, setPickedDay] = useState<Day>();
  // Only the kind that was proposed continues a sequence. The others start from today.
  const templateOfKind = (kind: TemplateKind): Template => {
    const template = proposed?.kind === kind ? proposed : { ...defaults, kind };
    return { ...template, day: pickedDay ?? template.day };
  };
  const renderPreview = (kind: TemplateKind): ReactElement => {
    const { day, weekStart, language } = templateOfKind(kind);
    return (
      <PagePreview
        templateKind={kind}
        templateDate={day}
        weekStart={weekStart}
        language={language}
        paperColor={paperColor}
      />
    );
  };
  return (
    <>
      <Labeled label={t('planner.template')}>
        <ChoiceTiles
          label={t('planner.template')}
          choices={TEMPLATE_KINDS.map((kind) => ({ value: kind, label: t(`planner.templates.${kind}`) }))}
          value={value?.kind}
          onChange={(kind) => onChange(templateOfKind(kind))}
          renderPicture={renderPreview}
        />
      </Labeled>
      {value && isDated(value.kind) && (
        <StartDayField
          template={value}
          onChange={(day) => {
            setPickedDay(day);
            onChange({ ...value, day });
          }}
        />
      )}
    </>
  );
}
