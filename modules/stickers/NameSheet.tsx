import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { messageOf } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { STICKER_NAME_MAX_LENGTH } from '@/constants/media';

interface Props extends Closable {
  readonly title: string;
  readonly initialName: string;
  readonly onSave: (name: string) => Promise<void>;
  readonly children?: ReactNode;
}

/** Asks for a sticker's name, and closes once it is saved. */
export function NameSheet({ title, initialName, onSave, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const save = (): void => {
    if (busy) return;
    if (!name.trim()) return setError(t('stickers.nameMissing'));
    setBusy(true);
    onSave(name.trim()).then(onClose, (cause: unknown) => {
      setBusy(false);
      setError(t('stickers.failed', { cause: messageOf(cause) }));
    });
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        label={t('stickers.name')}
        value={name}
        error={error}
        maxLength={STICKER_NAME_MAX_LENGTH}
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <Button variant="primary" label={t('common.save')} busy={busy} onPress={save} />
      {children}
    </Sheet>
  );
}
