import { useSelector } from 'react-redux';

import { holdShape } from '@/engine/shapes/holdShape';
import { useActiveTool, useEditor } from '@/modules/notebook';
import { useSnapToText } from '@/modules/pdf';
import { guideAlongRuler } from '@/modules/ruler';
import { selectShapes } from '@/modules/shapes';

import { selectPens, type Kit } from './pensSlice';
import { usePenTool } from './usePenTool';

export function PenController({ kit }: { readonly kit: Kit }): null {
  const { stage } = useEditor();
  const onFinish = useSnapToText(useSelector(selectPens).snapsToText && kit === 'highlighter');
  const { holdMakesShapes } = useSelector(selectShapes);
  useActiveTool(
    usePenTool(stage, kit, {
      onFinish,
      onHold: holdMakesShapes ? holdShape : undefined,
      holdToStraighten: true,
      guide: guideAlongRuler,
    }),
  );
  return null;
}
