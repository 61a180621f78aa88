import { useSelector } from 'react-redux';

import { useActiveTool, useEditor } from '@/modules/notebook';
import { useSnapToText } from '@/modules/pdf';
import { guideAlongRuler } from '@/modules/ruler';

import { selectPens, type Kit } from './pensSlice';
import { usePenTool } from './usePenTool';

export function PenController({ kit }: { readonly kit: Kit }): null {
  const { stage } = useEditor();
  const onFinish = useSnapToText(useSelector(selectPens).snapsToText && kit === 'highlighter');
  useActiveTool(
    usePenTool(stage, kit, {
      onFinish,
      holdToStraighten: true,
      guide: guideAlongRuler,
    }),
  );
  return null;
}
