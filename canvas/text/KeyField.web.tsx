import { useEffectEvent, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { bindTextArea } from './bindTextArea';
import type { KeyFieldProps } from './keyFieldProps';

const STYLE: CSSProperties = {
  position: 'absolute',
  width: 1,
  padding: 0,
  border: 0,
  opacity: 0,
  overflow: 'hidden',
  contain: 'strict',
  resize: 'none',
  whiteSpace: 'pre',
  pointerEvents: 'none',
  // Safari on a phone zooms the whole page to a field with smaller type.
  fontSize: 16,
};

export function KeyField({ session, label, caret, onTravel }: KeyFieldProps): ReactElement {
  const field = useRef<HTMLTextAreaElement>(null);
  const travel = useEffectEvent(onTravel);
  useLayoutEffect(() => bindTextArea(field.current!, session, (direction) => travel(direction)), [session]);
  return (
    <textarea
      ref={field}
      aria-label={label}
      autoCapitalize="sentences"
      style={{ ...STYLE, left: caret?.x, top: caret?.y, height: caret?.height }}
    />
  );
}
