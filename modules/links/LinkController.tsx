import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { notify } from '@/components/notices';
import { Pill } from '@/components/Pill';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { LinkTool, type LinkPlace } from '@/engine/links/LinkTool';
import { useActiveTool, useEditor } from '@/modules/notebook';
import { i18n } from '@/services/i18n';

import { LinkSheet } from './LinkSheet';

export function LinkController(): ReactElement | null {
  const { stage } = useEditor();
  const [place, setPlace] = useState<LinkPlace>();
  const [tool] = useState(
    () =>
      new LinkTool(stage, (marked) =>
        'link' in marked && marked.link.locked
          ? notify({ message: i18n.t('links.locked') })
          : setPlace(marked),
      ),
  );
  useActiveTool(tool);
  return place ? <LinkSheet place={place} onClose={() => setPlace(undefined)} /> : null;
}

export function LinkHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill label={t('links.tool')}>
      <Typography variant="detail" tone="muted" style={styles.hint}>
        {t('links.hint')}
      </Typography>
    </Pill>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACE.md } });
