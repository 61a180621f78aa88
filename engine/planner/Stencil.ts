import { PAPER_TONES } from '@/constants/paper';
import { TEMPLATE_TONES } from '@/constants/planner';

import type { DrawOp } from '../drawing/ops';
import { linePath, rectPath, type Path } from '../drawing/path';
import { heightOf, rectAt, widthOf, type Rect } from '../geometry/rect';
import type { Page } from '../model/page';
import { labelOp, type LabelStyle } from '../text/textOp';
import { regionsOf } from './regions';
import { wordingIn, type Wording } from './wording';

const RULE_WIDTH = 0.5;
/** The height of a label's box, in font sizes. */
const LABEL_HEIGHT = 1.5;

/** Sizes are in units. */
const TYPE = {
  title: { size: 2.1, tone: 'ink', bold: true },
  heading: { size: 1, tone: 'heading', bold: true },
  detail: { size: 1, tone: 'muted', bold: false },
  day: { size: 0.95, tone: 'ink', bold: true },
  small: { size: 0.8, tone: 'muted', bold: false },
} as const;

/** Collects the drawing ops of the parts that templates are made of. */
export class Stencil {
  readonly ops: DrawOp[] = [];
  readonly unit: number;
  readonly body: Rect;
  readonly words: Wording;
  private readonly headerRect: Rect;
  private readonly tones: Record<'ink' | 'rule' | 'muted' | 'heading' | 'wash', string>;

  constructor(readonly page: Page) {
    ({ unit: this.unit, body: this.body, header: this.headerRect } = regionsOf(page));
    this.words = wordingIn(page.language);
    this.tones = { ...PAPER_TONES[page.paperColor], ...TEMPLATE_TONES[page.paperColor] };
  }

  /** One line of text at the top of `rect`. */
  label(text: string, rect: Rect, type: keyof typeof TYPE, align?: LabelStyle['align']): void {
    const { tone, bold } = TYPE[type];
    const size = TYPE[type].size * this.unit;
    const box = rectAt(rect.minX, rect.minY, widthOf(rect), size * LABEL_HEIGHT);
    this.ops.push(labelOp(text, box, { size, bold, align, color: this.tones[tone] }));
  }

  rule(path: Path, tone: 'rule' | 'muted' = 'rule'): void {
    this.ops.push({ type: 'line', path, color: this.tones[tone], width: RULE_WIDTH });
  }

  underline({ minX, maxX, maxY }: Rect, tone?: 'rule' | 'muted'): void {
    this.rule(linePath(minX, maxY, maxX, maxY), tone);
  }

  wash(rect: Rect): void {
    this.ops.push({ type: 'fill', path: rectPath(rect), color: this.tones.wash });
  }

  header(title: string, detail?: string): void {
    const { headerRect: rect, unit } = this;
    this.label(title.charAt(0).toUpperCase() + title.slice(1), rect, 'title');
    if (detail) this.label(detail, { ...rect, minY: rect.minY + unit * 2.9 }, 'detail');
  }

  /** Draws a heading at the top of `rect`, and gives the room under it. */
  section(heading: string, rect: Rect, detail?: string): Rect {
    const top = rect.minY + this.unit * 1.7;
    this.label(heading, rect, 'heading');
    if (detail) this.label(detail, rect, 'detail', 'right');
    this.underline({ ...rect, maxY: top }, 'muted');
    return { ...rect, minY: top };
  }

  /** Rules `rect` at the page's line spacing, and gives its lines. */
  lines(rect: Rect): Rect[] {
    const { spacing } = this.page;
    const lines = Array.from({ length: Math.max(0, Math.floor(heightOf(rect) / spacing)) }, (_, at) =>
      rectAt(rect.minX, rect.minY + at * spacing, widthOf(rect), spacing),
    );
    for (const line of lines) this.underline(line);
    return lines;
  }

  checklist(rect: Rect): void {
    const side = Math.min(this.unit, this.page.spacing * 0.6);
    for (const line of this.lines(rect)) {
      this.rule(
        rectPath(rectAt(line.minX + 1, line.minY + (heightOf(line) - side) / 2, side, side)),
        'muted',
      );
    }
  }
}
