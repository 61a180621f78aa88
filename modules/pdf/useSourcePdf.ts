import type { Id } from '@/engine/model/ids';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

/** The asset that holds the open notebook's PDF, if it has one. */
export const useSourcePdf = (): Id | undefined => useWatched(useEditor().document.notebook).sourcePdfAssetId;
