import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingImage } from '@/canvas/DrawingImage';
import { PAPER_TONES } from '@/constants/paper';
import { RADIUS } from '@/constants/theme';
import { sampleStroke } from '@/engine/ink/sampleStroke';
import type { Pen } from '@/engine/tools/PenTool';
import { themedStyles } from '@/hooks/useTheme';
import { useEditor } from '@/modules/notebook';
import { useDerived } from '@/hooks/useWatched';

interface Props {
  readonly pen: Pen;
  readonly width: number;
  readonly height: number;
  readonly loops: number;
  /** Screen pixels a point. */
  readonly zoom?: number;
}

/** A stroke of the pen, on the paper of the page in view. */
export function PenSample({ pen, width, height, loops, zoom = 1 }: Props): ReactElement {
  const styles = useStyles();
  const { camera } = useEditor().stage;
  const paperColor = useDerived(camera.pose, () => camera.currentSlot?.page.paperColor ?? 'white');
  const ops = sampleStroke(pen, { paperColor }, width / zoom, height / zoom, loops);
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
