import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { listenToPointers } from '../input/domPointers';
import type { DisplayViewProps } from './display';
import { domDisplay } from './domDisplay';

const STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  contain: 'strict',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

export function DisplayView({ onDisplay, pointers, pageIdPrefix }: DisplayViewProps): ReactElement {
  const root = useRef<HTMLDivElement>(null);
  useEffect(() => onDisplay(domDisplay(root.current!, pageIdPrefix)), [onDisplay, pageIdPrefix]);
  useEffect(() => listenToPointers(root.current!, pointers), [pointers]);
  return <div ref={root} style={STYLE} />;
}
