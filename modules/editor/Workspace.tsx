import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { StageView } from '@/canvas/StageView';
import { messageOf, notify } from '@/components/notices';
import { SIZE, SPACE } from '@/constants/theme';
import type { Id } from '@/engine/model/ids';
import { useIsTablet } from '@/hooks/useIsTablet';
import { themedStyles } from '@/hooks/useTheme';
import { useSignal } from '@/hooks/useWatched';
import { useHandedRow } from '@/modules/comfort';
import { SaveWarning, selectChosenTool, toolsReset, useEditor, type ToolEntry } from '@/modules/notebook';
import { PageRail } from '@/modules/pages';

import { EditorHeader } from './EditorHeader';
import { FEATURES, TOOLBAR } from './features';
import { useEditorShortcuts } from './shortcuts';
import { Toolbar, TOOLBAR_ROOM } from './Toolbar';
import { useViewMemory } from './useViewMemory';

const TOOLS = TOOLBAR.filter((entry): entry is ToolEntry => 'Controller' in entry);

/** The open notebook's canvas, with all that floats over it and stands around it. */
export function Workspace({ askedPageId }: { readonly askedPageId?: Id }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const editor = useEditor();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const chosenId = useSelector(selectChosenTool);
  const chosen = TOOLS.find(({ id }) => id === chosenId);
  const handed = useHandedRow();
  useEditorShortcuts();
  useViewMemory(editor, askedPageId);
  useEffect(() => () => void dispatch(toolsReset()), [dispatch]);
  useSignal(editor.stage.loadFailed, (error) =>
    notify({ isError: true, message: t('editor.pageUnreadable', { cause: messageOf(error) }) }),
  );

  const underLastPage = insets.bottom + SIZE.bar + SPACE.md;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <EditorHeader />
        <SaveWarning />
        <View style={[styles.fill, handed]}>
          <PageRail />
          <View style={styles.desk}>
            <StageView
              stage={editor.stage}
              top={isTablet ? TOOLBAR_ROOM : SPACE.md}
              bottom={underLastPage + (isTablet ? 0 : TOOLBAR_ROOM)}
            />
            {FEATURES.map(({ Overlay }, at) => Overlay && <Overlay key={at} />)}
            {chosen && <chosen.Controller key={chosen.id} />}
            <Toolbar chosen={chosen} />
          </View>
        </View>
        {FEATURES.map(({ Dock }, at) => Dock && <Dock key={at} />)}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  fill: { flex: 1 },
  desk: { flex: 1, overflow: 'hidden', backgroundColor: palette.desk },
}));
