import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';
import { useHandedRow } from '@/modules/comfort';
import { travel, useCurrentPage, useEditor, type SheetEntry } from '@/modules/notebook';
import { PageStripButton } from '@/modules/pages';

import { HEADER, MENU } from './features';
import { SheetButton } from './SheetButton';
import { shortcutsEntry } from './ShortcutsSheet';
import { ZoomControls } from './ZoomControls';

function Heading(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { document } = useEditor();
  const { title } = useWatched(document.notebook);
  const total = useWatched(document.pages).length;
  const number = (useCurrentPage()?.index ?? 0) + 1;
  return (
    <View style={styles.heading}>
      <Typography variant="strong" role="heading" numberOfLines={1}>
        {title}
      </Typography>
      <Typography variant="caption" tone="muted" numberOfLines={1}>
        {t('editor.position', { number, total })}
      </Typography>
    </View>
  );
}

function TravelButton({ direction }: { readonly direction: 'undo' | 'redo' }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const { canUndo, canRedo } = editor.document.history;
  const possible = useWatched(direction === 'undo' ? canUndo : canRedo);
  return (
    <IconButton
      glyph={direction === 'undo' ? 'corner-up-left' : 'corner-up-right'}
      label={t(`editor.${direction}`)}
      disabled={!possible}
      onPress={() => void travel(editor, direction)}
    />
  );
}

export function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const handed = useHandedRow();
  const [open, setOpen] = useState<SheetEntry | 'menu'>();
  const close = (): void => setOpen(undefined);
  return (
    <Row gap={0} style={styles.header}>
      <IconButton glyph="chevron-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Row gap={SPACE.xs} style={[styles.heading, handed]}>
        <Heading />
        <Row gap={0}>
          <TravelButton direction="undo" />
          <TravelButton direction="redo" />
          <PageStripButton />
          {HEADER.map((entry) => (
            <SheetButton key={entry.id} as="icon" entry={entry} onOpen={setOpen} />
          ))}
          <IconButton glyph="more-horizontal" label={t('editor.more')} onPress={() => setOpen('menu')} />
        </Row>
      </Row>
      {open === 'menu' ? (
        <Sheet title={t('editor.more')} onClose={close}>
          <ZoomControls />
          {[...MENU, shortcutsEntry].map((entry) => (
            <SheetButton key={entry.id} as="row" entry={entry} onOpen={setOpen} />
          ))}
        </Sheet>
      ) : (
        open && <open.Sheet onClose={close} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { padding: SPACE.xs, borderBottomWidth: 1, borderColor: palette.line },
  heading: { flex: 1 },
}));
