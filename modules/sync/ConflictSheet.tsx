import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import type { RemoteNotebook } from '@/engine/api/sync';
import type { FileStatus } from '@/engine/sync/status';
import type { Side } from '@/engine/sync/Syncer';
import { describeFailure } from '@/services/api/describeFailure';

import { THIS_DEVICE } from './devicePorts';
import { syncControls } from './startSync';

interface Props extends Closable {
  readonly file: FileStatus;
  readonly rival: RemoteNotebook;
}

export function ConflictSheet({ file, rival, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Side>();
  const keep = (side: Side): void => {
    setChosen(side);
    void syncControls
      .get()
      ?.resolve(rival, side)
      .catch((error) => notify({ isError: true, message: describeFailure(error) }))
      .finally(() => setChosen(undefined));
  };
  const sides = [
    { side: 'device', device: THIS_DEVICE, date: new Date(file.editedAt ?? 0) },
    { side: 'cloud', device: rival.device, date: new Date(rival.editedAt) },
  ] as const;
  return (
    <Sheet title={t('sync.conflict.title', { title: file.title })} onClose={onClose}>
      <Typography tone="muted">{t('sync.conflict.hint')}</Typography>
      {sides.map(({ side, device, date }) => (
        <Panel key={side}>
          <Typography variant="strong">{t(`sync.conflict.sides.${side}`)}</Typography>
          <Typography variant="detail" tone="muted">
            {t('sync.conflict.edited', { date, device: device || t('sync.conflict.unknownDevice') })}
            {side === 'cloud' && rival.binned && ` ${t('sync.conflict.binned')}`}
          </Typography>
          <Button
            label={t(`sync.conflict.keep.${side}`)}
            busy={chosen === side}
            disabled={!!chosen}
            onPress={() => keep(side)}
          />
        </Panel>
      ))}
    </Sheet>
  );
}
