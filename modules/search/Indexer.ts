import { INDEX_AFTER_MS, PAGE_TEXT_MAX_LENGTH } from '@/constants/search';
import { Signal, Watched, type Unsubscribe } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import { indexTerms } from '@/engine/search/terms';
import { sleep } from '@/engine/sleep';
import { listNotebooks, notebookStored } from '@/services/storage/notebooks';
import { readTypedTexts } from '@/services/storage/objects';
import {
  dropEntries,
  indexedTexts,
  orphanedKeys,
  stalePages,
  storeEntries,
  type IndexEntry,
  type StalePage,
} from '@/services/storage/searchIndex';
import { blockOf } from '@/services/storage/searchTerms';

type PdfTextReader = (assetId: Id, pageNo: number) => Promise<string>;

/** How long indexing may hold the thread before input and frames get a turn. */
const SLICE_MS = 4;
const PEN_POLL_MS = 200;

/** SQLite's text functions stop at a NUL. */
const storable = (text: string): string => text.slice(0, PAGE_TEXT_MAX_LENGTH).replaceAll('\0', ' ');

function inBlocks<Item>(items: readonly Item[], keyOf: (item: Item) => number): Item[][] {
  const blocks: Item[][] = [];
  for (const [at, item] of items.entries()) {
    if (!at || blockOf(keyOf(items[at - 1])) !== blockOf(keyOf(item))) blocks.push([]);
    blocks[blocks.length - 1].push(item);
  }
  return blocks;
}

/** Keeps the search index level with the stored pages. It compares revisions, so it resumes wherever it was stopped. */
export class Indexer {
  readonly isBusy = new Watched(false);
  /** Some more pages are in the index. */
  readonly advanced = new Signal();
  private readonly due = new Set<Id>();
  /** PDFs that are locked or damaged, and are left alone until one is unlocked. */
  private readonly unreadable = new Set<Id>();
  private timer?: ReturnType<typeof setTimeout>;
  private running: Promise<void> = Promise.resolve();
  private quietFrom = 0;
  private sliceEnd = 0;

  constructor(private readonly readPdfText: PdfTextReader) {}

  /** Checks every notebook, and then follows what is stored until the result is called. */
  start(): Unsubscribe {
    this.reviewAll();
    return notebookStored.subscribe((id) => this.review([id]));
  }

  /** Also tries again the PDFs that could not be read. */
  reviewAll(): void {
    this.unreadable.clear();
    listNotebooks().then(
      (notebooks) => this.review(notebooks.map(({ id }) => id)),
      () => {},
    );
  }

  /** Nothing is indexed while the pen is down, nor between the strokes of a word. */
  setPenDown(isDown: boolean): void {
    this.quietFrom = isDown ? Infinity : performance.now() + INDEX_AFTER_MS;
  }

  /** Indexes what is due without the usual wait, for when the user has left the page to search. */
  catchUp(): Promise<void> {
    if (this.quietFrom !== Infinity) this.quietFrom = 0;
    return this.run();
  }

  private review(notebookIds: readonly Id[]): void {
    for (const id of notebookIds) this.due.add(id);
    this.timer ??= setTimeout(() => void this.run(), INDEX_AFTER_MS);
  }

  private run(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.running = this.running.then(async () => {
      this.isBusy.set(true);
      // A failure, such as a full disk, leaves its notebook due for the next run. The autosaver reports the cause.
      await this.indexDue().catch(() => {});
      this.isBusy.set(false);
    });
    return this.running;
  }

  private async indexDue(): Promise<void> {
    // A notebook goes to the back after each block, so that a long PDF never keeps a fresh note waiting.
    const plans = new Map<Id, StalePage[][]>();
    try {
      while (this.due.size + plans.size > 0) {
        await this.turn();
        for (const id of [...this.due]) {
          plans.set(id, []);
          this.due.delete(id);
          plans.set(
            id,
            inBlocks(await stalePages(id), ({ key }) => key),
          );
        }
        const [[id, blocks]] = plans;
        const pages = blocks.shift();
        if (pages) await this.indexPages(pages);
        plans.delete(id);
        if (blocks.length) plans.set(id, blocks);
      }
    } finally {
      for (const id of plans.keys()) this.due.add(id);
    }
    await this.turn();
    for (const keys of inBlocks(await orphanedKeys(), (key) => key)) {
      await this.turn();
      await dropEntries(keys);
    }
  }

  private async indexPages(pages: readonly StalePage[]): Promise<void> {
    const keys = pages.map(({ key }) => key);
    await this.turn();
    const [typedTexts, indexed] = await Promise.all([readTypedTexts(keys), indexedTexts(keys)]);
    const entries: IndexEntry[] = [];
    for (const page of pages) {
      await this.turn();
      const before = indexed.get(page.key);
      const typed = storable(typedTexts.get(page.key) ?? '');
      const pdf = before?.pdf ?? (await this.pdfTextOf(page));
      await this.turn();
      const isSame = typed === (before?.typed ?? '') && pdf === (before?.pdf ?? null);
      entries.push(
        isSame ? { page } : { page, changed: { typed, pdf, terms: indexTerms(`${typed} ${pdf ?? ''}`) } },
      );
    }
    await this.turn();
    await storeEntries(entries);
    if (entries.some(({ changed }) => changed)) this.advanced.emit();
  }

  private async pdfTextOf({ pdfAssetId, pdfPageNo }: StalePage): Promise<string | null> {
    if (!pdfAssetId || !pdfPageNo || this.unreadable.has(pdfAssetId)) return null;
    try {
      return storable(await this.readPdfText(pdfAssetId, pdfPageNo));
    } catch {
      this.unreadable.add(pdfAssetId);
      return null;
    }
  }

  private async turn(): Promise<void> {
    if (performance.now() > this.sliceEnd) {
      await sleep(0);
      this.sliceEnd = performance.now() + SLICE_MS;
    }
    while (performance.now() < this.quietFrom) await sleep(PEN_POLL_MS);
  }
}
