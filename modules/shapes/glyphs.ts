import type { Glyph } from '@/components/Icon';
import type { ShapeKind } from '@/engine/shapes/dragOut';

export const TOOL_GLYPH: Glyph = { path: 'M3 10h11v11H3zM9.2 7a6.5 6.5 0 1 1 7.8 7.8' };

export const KIND_GLYPHS: Record<ShapeKind, Glyph> = {
  line: { path: 'M4 20L20 4' },
  arrow: { path: 'M4 20L20 4M11 4h9v9' },
  curve: { path: 'M3 19Q8 -3 21 13' },
  rectangle: { path: 'M3 5h18v14H3z' },
  ellipse: 'circle',
  triangle: { path: 'M12 4l10 16H2z' },
  diamond: { path: 'M12 2l9 10-9 10-9-10z' },
  polygon: 'hexagon',
  star: 'star',
  axes: { path: 'M6 3v15h15M3 6l3-3 3 3M18 15l3 3-3 3' },
};
