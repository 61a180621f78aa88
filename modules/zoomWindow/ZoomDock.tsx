import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Stage } from '@/canvas/Stage';
import { StageView } from '@/canvas/StageView';
import { OVER_CONTENT } from '@/constants/theme';
import { clamp } from '@/engine/geometry/point';
import type { Tool } from '@/engine/tools/tool';
import { ADVANCE_SHARE, BASELINE_SHARE, ZoomWindow } from '@/engine/view/ZoomWindow';
import { themedStyles } from '@/hooks/useTheme';
import { useDerived, useWatched } from '@/hooks/useWatched';
import { useTouchRules } from '@/modules/comfort';
import { useEraserTool } from '@/modules/eraser';
import { selectChosenTool, useEditor } from '@/modules/notebook';
import { usePenTool } from '@/modules/pens';

import { StripControls } from './StripControls';
import { useAdvance } from './useAdvance';
import { isWindowOn, openWindow } from './windowState';

const HEIGHT = { share: 0.2, min: 96, max: 200 };

export function ZoomDock(): ReactElement | null {
  useEffect(() => () => isWindowOn.set(false), []);
  return useWatched(isWindowOn) ? <Strip /> : null;
}

/** The highlighter, the eraser and Read mode act here as on the page. With any other tool, the strip takes the pen. */
function useStripTool(stage: Stage): void {
  const chosen = useSelector(selectChosenTool);
  const pen: Tool = usePenTool(stage, chosen === 'highlighter' ? chosen : 'pen');
  const eraser: Tool = useEraserTool(stage);
  const tool = chosen === 'eraser' ? eraser : chosen === 'read' ? undefined : pen;
  useEffect(() => stage.input.eraser.set(eraser), [stage, eraser]);
  useEffect(() => {
    stage.input.tool.set(tool);
    return () => tool?.hover?.();
  }, [stage, tool]);
}

/** A second, magnified view of the open notebook. */
function Strip(): ReactElement {
  const styles = useStyles();
  const { document, stage: main } = useEditor();
  const [stage] = useState(() => new Stage(document, main.camera.bookmark(), main.input.palmGuard));
  const [zoomWindow] = useState(() => new ZoomWindow(stage.camera, main.camera));
  const height = Math.round(clamp(useWindowDimensions().height * HEIGHT.share, HEIGHT.min, HEIGHT.max));
  const viewport = useDerived(stage.camera.pose, () => stage.camera.viewport);
  useStripTool(stage);
  useTouchRules(stage.input);
  useAdvance(stage, zoomWindow);
  useEffect(() => {
    if (!viewport.width) return;
    zoomWindow.fit();
    openWindow.set(zoomWindow);
    return () => openWindow.set(undefined);
  }, [zoomWindow, viewport]);

  return (
    <SafeAreaView edges={['bottom']} style={styles.dock}>
      <StripControls zoomWindow={zoomWindow} />
      <View testID="zoom-strip" style={[styles.strip, { height }]}>
        <StageView stage={stage} top={height} bottom={height} pageIdPrefix="zoom-page-" />
        <View style={styles.advance} />
        <View style={styles.baseline} />
      </View>
    </SafeAreaView>
  );
}

const GUIDE = { position: 'absolute', backgroundColor: OVER_CONTENT.accent, pointerEvents: 'none' } as const;

const useStyles = themedStyles((palette) => ({
  dock: { borderTopWidth: 1, borderColor: palette.line },
  strip: {
    overflow: 'hidden',
    borderTopWidth: 2,
    borderColor: OVER_CONTENT.accent,
    backgroundColor: palette.desk,
  },
  advance: { ...GUIDE, top: 0, right: 0, bottom: 0, width: `${ADVANCE_SHARE * 100}%`, opacity: 0.08 },
  baseline: { ...GUIDE, left: 0, right: 0, top: `${BASELINE_SHARE * 100}%`, height: 1, opacity: 0.3 },
}));
