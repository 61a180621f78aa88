import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import type { Id } from '@/engine/model/ids';
import { overallProgress } from '@/engine/sync/status';
import { useOnline } from '@/hooks/useOnline';
import { useWatched } from '@/hooks/useWatched';
import { describeFailure } from '@/services/api/describeFailure';

import { ConflictSheet } from './ConflictSheet';
import { syncControls } from './startSync';
import { SyncBadge } from './SyncBadge';
import { selectSync, selectSyncSummary } from './syncSlice';

const ROWS = 8;

export function SyncPanel(): ReactElement | null {
  const { t } = useTranslation();
  const controls = useWatched(syncControls);
  const isOnline = useOnline();
  const { files = [], failure } = useSelector(selectSync);
  const { lastSyncedAt } = useSelector(selectSyncSummary);
  const [rows, setRows] = useState(ROWS);
  const [resolving, setResolving] = useState<Id>();
  if (!controls) return null;

  const progress = overallProgress(files);
  const others = files.filter(({ state }) => state === 'local').map(({ id }) => id);
  const listed = [...files].sort((a, b) => Number(a.state === 'synced') - Number(b.state === 'synced'));
  const conflict = files.find(({ id }) => id === resolving);
  const adopt = (): void =>
    void controls.adopt(others).catch((error) => notify({ isError: true, message: describeFailure(error) }));
  return (
    <Panel title={t('sync.title')}>
      <Typography>{t('sync.overall', { value: Math.floor(progress * 100) / 100 })}</Typography>
      <ProgressMeter label={t('sync.progress')} progress={progress} />
      <Typography variant="detail" tone="muted">
        {lastSyncedAt ? t('sync.last', { date: new Date(lastSyncedAt) }) : t('sync.never')}
      </Typography>
      {!isOnline && <Typography tone="caution">{t('sync.offline')}</Typography>}
      {isOnline && failure && (
        <Typography tone={failure.isFinal ? 'danger' : 'caution'}>
          {failure.isFinal ? failure.message : t('sync.retrying', failure)}
        </Typography>
      )}
      {listed.slice(0, rows).map(({ id, title, progress: value, rival }) => (
        <Row key={id}>
          <Typography numberOfLines={1} style={styles.title}>
            {title}
          </Typography>
          {value !== undefined && <Typography variant="caption">{t('common.percent', { value })}</Typography>}
          <SyncBadge notebookId={id} />
          {rival && (
            <Button label={t('sync.resolve')} accessibilityHint={title} onPress={() => setResolving(id)} />
          )}
        </Row>
      ))}
      {listed.length > rows && (
        <Button variant="quiet" label={t('sync.more')} onPress={() => setRows(rows * 4)} />
      )}
      {others.length > 0 && (
        <>
          <Typography variant="detail" tone="muted">
            {t('sync.others', { count: others.length })}
          </Typography>
          <Button label={t('sync.adopt')} onPress={adopt} />
        </>
      )}
      <Button glyph="refresh-cw" label={t('sync.now')} disabled={!isOnline} onPress={controls.now} />
      {conflict?.rival && (
        <ConflictSheet file={conflict} rival={conflict.rival} onClose={() => setResolving(undefined)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
