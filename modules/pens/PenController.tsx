import { useActiveTool, useEditor } from '@/modules/notebook';
import { guideAlongRuler } from '@/modules/ruler';

import type { Kit } from './pensSlice';
import { usePenTool } from './usePenTool';

export function PenController({ kit }: { readonly kit: Kit }): null {
  const { stage } = useEditor();
  useActiveTool(
    usePenTool(stage, kit, {
      holdToStraighten: true,
      guide: guideAlongRuler,
    }),
  );
  return null;
}
