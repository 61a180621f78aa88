import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import type { Id } from '@/engine/model/ids';

import { selectSync } from './syncSlice';

const LOOKS = {
  local: { glyph: 'cloud-off', tone: 'muted' },
  pending: { glyph: 'clock', tone: 'muted' },
  syncing: { glyph: 'refresh-cw', tone: 'accentText' },
  synced: { glyph: 'cloud', tone: 'good' },
  conflict: { glyph: 'alert-triangle', tone: 'caution' },
  error: { glyph: 'alert-circle', tone: 'danger' },
} as const;

export function SyncBadge({ notebookId }: { readonly notebookId: Id }): ReactElement {
  const { t } = useTranslation();
  const state = useSelector(
    (root: Parameters<typeof selectSync>[0]) =>
      selectSync(root).files?.find(({ id }) => id === notebookId)?.state ?? 'local',
  );
  const { glyph, tone } = LOOKS[state];
  return (
    <Row gap={SPACE.xs}>
      <Icon glyph={glyph} tone={tone} size={SPACE.md} />
      <Typography variant="caption" tone={tone} numberOfLines={1}>
        {t(`sync.states.${state}`)}
      </Typography>
    </Row>
  );
}
