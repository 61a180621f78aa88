import { PDFDocument, PDFHeader, PDFHexString, type PDFRef } from '@cantoo/pdf-lib';

import { mapRect, type Matrix } from '@/engine/geometry/matrix';

import type { PlainCopy } from '../host/plainCopy';
import type { Surroundings } from '../host/surroundings';
import type { ExportLink, ExportOp, ExportPlan, PageMarks } from '../protocol';
import { dropMadeLooks } from './appearance';
import { contentText } from './contentText';
import { ContentWriter } from './ContentWriter';
import { takeCoveredAnnotations } from './coveredAnnotations';
import { Destinations } from './Destinations';
import { dropPages, pruneForm } from './dropPages';
import { Embedder } from './Embedder';
import { enclosureOf } from './enclosure';
import { collectGarbage, copyOf, dictAt, itemsAt, update } from './objects';
import { arrangePages, type OutputPage } from './pageTree';
import { pruneResources } from './pruneResources';
import { serialize } from './serialize';
import { hex, matrixSyntax } from './syntax';

/** An address in a PDF is ASCII, and in hex its brackets need no escaping. */
const asciiUri = (url: string): PDFHexString =>
  PDFHexString.of(
    url.replace(/[^ -~]+/g, encodeURIComponent).replace(/./g, (character) => hex(character.charCodeAt(0), 2)),
  );

/** A PDF in the making: the source's own pages, rearranged in place, with marks laid over them. */
export class ExportFile {
  readonly embedder: Embedder;
  private readonly pages: readonly OutputPage[];

  private constructor(
    readonly plan: ExportPlan,
    private readonly document: PDFDocument,
    private readonly source: PlainCopy | undefined,
    surroundings: Surroundings,
  ) {
    this.pages = arrangePages(document, plan, source);
    this.embedder = new Embedder(document, surroundings);
    if (!source) document.setTitle(plan.title);
  }

  static async begin(
    plan: ExportPlan,
    source: PlainCopy | undefined,
    surroundings: Surroundings,
  ): Promise<ExportFile> {
    const document = source?.document ?? (await PDFDocument.create({ updateMetadata: false }));
    return new ExportFile(plan, document, source, surroundings);
  }

  /** `toPdf` places the marks on a page of the source. */
  async mark(index: number, { ops, links }: PageMarks, toPdf?: Matrix): Promise<void> {
    const { dict } = this.pages[index];
    const matrix = toPdf ?? [1, 0, 0, -1, 0, this.plan.pages[index].height];
    if (ops.length) await this.draw(index, ops, matrix);
    if (links.length)
      update(dict, { Annots: [...itemsAt(dict, 'Annots'), ...links.map((link) => this.link(link, matrix))] });
  }

  finish(): Uint8Array {
    const { context, catalog } = this.document;
    this.embedder.writeFonts();
    this.pages.forEach(({ dict }, at) => this.plan.pages[at].mayHaveMarks && dropMadeLooks(dict));
    const sourcePages = this.source?.pageRefs ?? [];
    const kept = new Set(this.pages.map(({ ref }) => ref));
    const dropped = sourcePages.filter((ref) => !kept.has(ref));
    const destinations = new Destinations(catalog, sourcePages, kept);
    if (dropped.length) dropPages(catalog, dropped, this.pages, destinations);
    pruneForm(catalog, this.pages);
    collectGarbage(context, (object) => {
      destinations.pin(object);
      if (dropped.length) pruneResources(object);
    });
    // Blend modes and object streams need a later version than an old source may state.
    if (context.header.getVersionString() < '1.7') context.header = PDFHeader.forVersion(1, 7);
    return serialize(context);
  }

  /** The marks are a form with its own resources, so that no name of theirs can clash with the page's. */
  private async draw(index: number, ops: readonly ExportOp[], matrix: Matrix): Promise<void> {
    const { context } = this.document;
    const { dict } = this.pages[index];
    const { width, height } = this.plan.pages[index];
    const writer = new ContentWriter(this.embedder);
    const marks = context.register(
      context.flateStream(await writer.write(ops), {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: [0, 0, width, height],
        Resources: writer.resources,
      }),
    );
    const Resources = copyOf(context, dictAt(dict, 'Resources'));
    const XObject = copyOf(context, dictAt(Resources, 'XObject'));
    const covered = takeCoveredAnnotations(dict, ops, matrix);
    const placings = [...covered, { form: marks, matrix }].map((placed, at) => {
      const name = `Marks${marks.objectNumber}_${at}`;
      update(XObject, { [name]: placed.form });
      return `q ${matrixSyntax(placed.matrix)} cm /${name} Do Q`;
    });
    update(Resources, { XObject });

    const stream = (text: string): PDFRef => context.register(context.stream(text));
    const { before, after } = enclosureOf(contentText(dict));
    update(dict, {
      Resources,
      Contents: [stream(before), ...itemsAt(dict, 'Contents'), stream(`${after}${placings.join('\n')}\n`)],
      Thumb: undefined,
    });
  }

  private link({ rect, target }: ExportLink, matrix: Matrix): PDFRef {
    const { context } = this.document;
    const { minX, minY, maxX, maxY } = mapRect(matrix, rect);
    const leads =
      typeof target === 'string'
        ? { A: { S: 'URI', URI: asciiUri(target) } }
        : { Dest: [this.pages[target].ref, 'Fit'] };
    return context.register(
      context.obj({
        Type: 'Annot',
        Subtype: 'Link',
        Rect: [minX, minY, maxX, maxY],
        Border: [0, 0, 0],
        ...leads,
      }),
    );
  }
}
