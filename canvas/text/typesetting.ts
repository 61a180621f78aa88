import type { Page } from '@/engine/model/page';
import type { CanvasObject } from '@/engine/objects/registry';
import { fitTextBox } from '@/engine/text/box';
import { positionedOps, type PositionedOp } from '@/engine/text/positioned';
import type { TextOp } from '@/engine/text/textOp';
import { Typesetter } from '@/engine/text/Typesetter';
import { importedFaces } from '@/services/storage/fonts';

import { fontRuns } from '../fonts/fontRuns';
import { fontProvider, retryDue } from '../fonts/typefaces';
import { SkiaShaper } from './SkiaShaper';

export const shaper = new SkiaShaper({
  provider: fontProvider,
  missing: (text, request) => fontRuns(text, request).loading,
  faces: (text, request) =>
    fontRuns(text, request).runs.map(({ start, end, face: { source, fakeBold, fakeItalic } }) => ({
      start,
      end,
      face: { family: source.key, bytes: source.bytes, fakeBold, fakeItalic },
    })),
});

export const typesetter = new Typesetter(shaper);
for (const change of [importedFaces, retryDue]) change.subscribe(() => typesetter.forget());

/** What a text draws, once its fonts are loaded, as words and paths that need no further layout. */
export const positionText = async (op: TextOp): Promise<PositionedOp[]> =>
  positionedOps((await typesetter.layOutFully(op)).lines, op.ink);

/** A text box reflowed and seated after it was moved, resized or restyled. Other objects come back as they are. */
export const fitText = (object: CanvasObject, page: Page): CanvasObject =>
  object.kind === 'text' ? fitTextBox(typesetter, object, page) : object;
