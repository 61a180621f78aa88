import type { Glyph } from '@/components/Icon';

/** The icons that Feather lacks. */
export const GLYPHS = {
  lasso: {
    path: 'M7.5 15.2C4.8 14.2 3 12.2 3 10c0-3.3 4-6 9-6s9 2.7 9 6-4 6-9 6h-1M7 14a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM7 18c0 2-1 3-3 3.5',
  },
  loop: {
    path: 'M10 4.2a9 7 0 0 1 4 0M18 5.8a9 7 0 0 1 2.7 3.4M20.7 14a9 7 0 0 1-2.7 3.5M14 19.3a9 7 0 0 1-4 0M6 17.5a9 7 0 0 1-2.7-3.5M3.3 9.2A9 7 0 0 1 6 5.8',
  },
  box: { path: 'M4 7V4h3M11 4h2M17 4h3v3M20 11v2M20 17v3h-3M13 20h-2M7 20H4v-3M4 13v-2' },
  space: { path: 'M3 4h18M3 20h18M12 8v8M9 13l3 3 3-3' },
  duplicate: {
    path: 'M11 9h9a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-9a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2zM5 15H4a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2h9a2 2 0 0 1 2 2v1M15.5 13v5M13 15.5h5',
  },
  flipAcross: { path: 'M12 3v18M8 7v10H2zM16 7v10h6z' },
  flipDown: { path: 'M3 12h18M7 8h10V2zM7 16h10v6z' },
  left: { path: 'M3 3v18M7 6h13v4H7zM7 14h8v4H7z' },
  center: { path: 'M12 2v4M12 10v4M12 18v4M4 6h16v4H4zM7 14h10v4H7z' },
  right: { path: 'M21 3v18M4 6h13v4H4zM9 14h8v4H9z' },
  top: { path: 'M3 3h18M6 7h4v13H6zM14 7h4v8h-4z' },
  middle: { path: 'M2 12h4M10 12h4M18 12h4M6 4h4v16H6zM14 7h4v10h-4z' },
  bottom: { path: 'M3 21h18M6 4h4v13H6zM14 9h4v8h-4z' },
  front: 'chevrons-up',
  forward: 'chevron-up',
  backward: 'chevron-down',
  back: 'chevrons-down',
} as const satisfies Record<string, Glyph>;
