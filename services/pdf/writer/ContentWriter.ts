import type { PDFRef } from '@cantoo/pdf-lib';

import type { FillOp, LineOp } from '@/engine/drawing/ops';
import { heightOf, widthOf } from '@/engine/geometry/rect';

import type { ExportOp } from '../protocol';
import type { Embedder } from './Embedder';
import { matrixSyntax, numbers, pathSyntax, rgb } from './syntax';
import { wordSyntax } from './wordSyntax';

type ResourceKind = 'Font' | 'XObject' | 'ExtGState';

const lineStyle = ({ color, width, cap, dash = [] }: LineOp): string =>
  `${rgb(color)} RG ${numbers([width], 3)} w ${cap === 'butt' ? 0 : 1} J 1 j [${numbers(dash, 3)}] 0 d`;

/** Turns one page's ops into PDF operators, and notes the resources that they name. */
export class ContentWriter {
  readonly resources: Record<ResourceKind, Record<string, PDFRef>> = { Font: {}, XObject: {}, ExtGState: {} };

  constructor(private readonly embedder: Embedder) {}

  async write(ops: readonly ExportOp[]): Promise<string> {
    const parts: string[] = [];
    for (const op of ops) parts.push(`q ${await this.syntaxOf(op)} Q`);
    return parts.join('\n');
  }

  private async syntaxOf(op: ExportOp): Promise<string> {
    switch (op.type) {
      case 'group':
        return `${matrixSyntax(op.matrix)} cm\n${await this.write(op.ops)}`;
      case 'word':
        return wordSyntax(op, this.embedder.font(op.fontKey), (font) => this.name('Font', font));
      case 'image': {
        const { rect } = op;
        const place = matrixSyntax([widthOf(rect), 0, 0, -heightOf(rect), rect.minX, rect.maxY]);
        return `${place} cm ${this.name('XObject', await this.embedder.picture(op.uri))} Do`;
      }
      default:
        return op.path.length ? this.inkSyntax(op) : '';
    }
  }

  private async inkSyntax(op: FillOp | LineOp): Promise<string> {
    const { opacity = 1, blend = 'normal' } = op;
    const isOpaque = opacity === 1 && blend === 'normal';
    const state = isOpaque
      ? ''
      : `${this.name('ExtGState', await this.embedder.transparency(opacity, blend))} gs `;
    const path = pathSyntax(op.path);
    return op.type === 'fill'
      ? `${state}${rgb(op.color)} rg\n${path} f`
      : `${state}${lineStyle(op)}\n${path} S`;
  }

  private name(kind: ResourceKind, ref: PDFRef): string {
    const name = `R${ref.objectNumber}`;
    this.resources[kind][name] = ref;
    return `/${name}`;
  }
}
