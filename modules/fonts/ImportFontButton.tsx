import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { messageOf, notify } from '@/components/notices';
import { FontRefusal } from '@/engine/fonts/FontRefusal';
import { pickFiles } from '@/services/files/pickFiles';

import { importFont } from './importFont';

export function ImportFontButton({ variant }: { readonly variant?: 'primary' }): ReactElement {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  const explain = (name: string, error: unknown): string =>
    error instanceof FontRefusal
      ? `${t('common.unsupportedFile')}. ${t(`fonts.problems.${error.problem}`, { name })}`
      : t('fonts.failed', { name, cause: messageOf(error) });
  const importAll = async (): Promise<void> => {
    const files = await pickFiles({ multiple: true });
    const problems: string[] = [];
    setBusy(true);
    for (const file of files)
      await importFont(file).catch((error: unknown) => problems.push(explain(file.name, error)));
    setBusy(false);
    const count = files.length - problems.length;
    const lines = [...(count ? [t('fonts.imported', { count })] : []), ...problems];
    if (lines.length) notify({ isError: problems.length > 0, message: lines.join('\n') });
  };
  return (
    <Button
      glyph="upload"
      variant={variant}
      label={t('fonts.import')}
      busy={busy}
      onPress={() => void importAll()}
    />
  );
}
