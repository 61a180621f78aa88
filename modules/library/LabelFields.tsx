import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/TextField';
import { TITLE_MAX_LENGTH } from '@/constants/limits';
import { COVER_COLORS } from '@/constants/paper';
import { titleSchema } from '@/engine/model/fields';
import type { Notebook } from '@/engine/model/notebook';
import { ColorField } from '@/modules/colors';

export type NotebookLabel = Pick<Notebook, 'title' | 'coverColor'>;

/** The label as it is stored, or nothing if its title is not allowed. */
export function checkedLabel(label: NotebookLabel): NotebookLabel | undefined {
  const { data: title } = titleSchema.safeParse(label.title);
  return title ? { title, coverColor: label.coverColor } : undefined;
}

interface Props {
  readonly value: NotebookLabel;
  /** An empty title is no error until the user tries to save it. */
  readonly submitted: boolean;
  readonly onChange: (label: NotebookLabel) => void;
  readonly onSubmit: () => void;
}

export function LabelFields({ value, submitted, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const isWrong = (submitted || value.title.trim() !== '') && !checkedLabel(value);
  return (
    <>
      <TextField
        label={t('library.titleField')}
        value={value.title}
        error={isWrong ? t('library.titleRule', { max: TITLE_MAX_LENGTH }) : undefined}
        autoFocus
        enterKeyHint="done"
        onChangeText={(title) => onChange({ ...value, title })}
        onSubmitEditing={onSubmit}
      />
      <ColorField
        label={t('library.cover')}
        value={value.coverColor}
        suggestions={COVER_COLORS}
        onChange={(coverColor) => onChange({ ...value, coverColor })}
      />
    </>
  );
}
