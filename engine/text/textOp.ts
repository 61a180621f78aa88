import type { Rect } from '../geometry/rect';

/** Text laid out from the top left of `rect`, wrapped to its width. */
export interface TextOp {
  readonly type: 'text';
  readonly rect: Rect;
  readonly content: string;
  readonly size: number;
  readonly color: string;
  readonly align: 'left' | 'center' | 'right' | 'justify';
  readonly bold?: boolean;
}

export type LabelStyle = Pick<TextOp, 'size' | 'color'> & Partial<Pick<TextOp, 'align' | 'bold'>>;

/** Plain text in the default font, for templates and captions. */
export const labelOp = (content: string, rect: Rect, style: LabelStyle): TextOp => ({
  type: 'text',
  rect,
  content,
  align: 'left',
  ...style,
});
