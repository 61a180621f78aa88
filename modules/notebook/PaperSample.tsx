import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage } from '@/canvas/DrawingImage';
import { PAPER_TONES } from '@/constants/paper';
import { RADIUS } from '@/constants/theme';
import type { DrawOp } from '@/engine/drawing/ops';
import type { Page } from '@/engine/model/page';
import { themedStyles } from '@/hooks/useTheme';
import { useDerived } from '@/hooks/useWatched';

import { useEditor } from './editorContext';

interface Props {
  readonly draw: (page: Pick<Page, 'paperColor'>) => readonly DrawOp[];
  readonly width: number;
  readonly height: number;
  /** Screen pixels a point. */
  readonly zoom?: number;
}

/** A sample of what a tool makes, on the paper of the page in view. */
export function PaperSample({ draw, width, height, zoom }: Props): ReactElement {
  const styles = useStyles();
  const { camera } = useEditor().stage;
  const paperColor = useDerived(camera.pose, () => camera.currentSlot?.page.paperColor ?? 'white');
  const ops = draw({ paperColor });
  return (
    <View style={[styles.paper, { backgroundColor: PAPER_TONES[paperColor].paper }]}>
      <DrawingImage ops={ops} width={width} height={height} zoom={zoom} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  paper: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.line,
  },
}));
