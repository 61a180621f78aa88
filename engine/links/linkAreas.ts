import type { PageContent } from '../document/PageContent';
import type { Point } from '../geometry/point';
import { contains, type Rect } from '../geometry/rect';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import { frameBounds } from '../objects/frame';
import type { LinkObject } from '../objects/link';
import type { CanvasObject } from '../objects/registry';
import { safeUrl } from '../pdf/safeUrl';
import { monthLayout } from '../planner/monthGrid';
import { datedPage, templateOf } from '../planner/sequence';

type LinkTarget = { readonly pageId: Id } | { readonly url: string };
type LinkArea = LinkTarget & { readonly rect: Rect };

/** These take a tap themselves, so a template's link gives way under them. */
const TAPPABLE_KINDS: readonly CanvasObject['kind'][] = ['text', 'audio', 'video'];

const isLink = (object: CanvasObject): object is LinkObject => object.kind === 'link';

const targetOf = ({ payload: { targetPageId, url = '' } }: LinkObject): LinkTarget =>
  targetPageId ? { pageId: targetPageId } : { url };

/** The rows of a month's grid whose weeks have a page. They are found by date, so they need no upkeep. */
function weekLinks(page: Page, pages: readonly Page[]): LinkArea[] {
  const template = templateOf(page);
  if (template?.kind !== 'monthly' && template?.kind !== 'calendar') return [];
  return monthLayout(page, template).weeks.flatMap(({ first, rect }) => {
    const week = datedPage(pages, 'weekly', first);
    return week ? { rect, pageId: week.id } : [];
  });
}

/** A page's links that lead to one of `pages` or to a safe address, from the bottom up. */
export function linkAreasOf(
  page: Page,
  objects: readonly CanvasObject[],
  pages: readonly Page[],
): LinkArea[] {
  const placed = objects.filter(isLink).flatMap((link): LinkArea | [] => {
    const rect = frameBounds(link);
    const target = targetOf(link);
    if ('pageId' in target) return pages.some(({ id }) => id === target.pageId) ? { rect, ...target } : [];
    const url = safeUrl(target.url);
    return url ? { rect, url } : [];
  });
  return [...weekLinks(page, pages), ...placed];
}

/** The topmost link within `radius` of a point. */
export const linkAt = (content: PageContent, point: Point, radius: number): LinkObject | undefined =>
  content.touchedBy({ from: point, to: point, radius }).filter(isLink).at(-1);

/** Where a tap leads. The page may be gone, and the address is as it was stored. */
export function targetAt(
  page: Page,
  content: PageContent,
  pages: readonly Page[],
  point: Point,
  radius: number,
): LinkTarget | undefined {
  const link = linkAt(content, point, 0) ?? linkAt(content, point, radius);
  if (link) return targetOf(link);
  const touched = content.touchedBy({ from: point, to: point, radius });
  if (touched.some(({ kind }) => TAPPABLE_KINDS.includes(kind))) return undefined;
  return weekLinks(page, pages).find(({ rect }) => contains(rect, point));
}
