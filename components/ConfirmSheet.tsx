import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type Closable } from './Sheet';
import { Typography } from './Typography';

interface Props extends Closable {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = (): void => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Typography tone="muted">{message}</Typography>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
