import { notify } from '@/components/notices';
import { clamp } from '@/engine/geometry/point';
import type { PageTap } from '@/engine/input/PointerRouter';
import type { Editor } from '@/modules/notebook';
import { i18n } from '@/services/i18n';
import { askHost } from '@/services/pdf/askHost';
import type { PdfLink } from '@/services/pdf/protocol';
import { pdfBehind } from '@/services/pdf/storedPdfs';

import { jumpToPage } from './jumps';
import { openUrl } from './openUrl';

/** Room left above a link's target, in points, since files often point at a heading's baseline. */
const HEADROOM = 24;

export async function followPdfLink({ document, stage }: Editor, link: PdfLink): Promise<void> {
  if ('url' in link) return openUrl(link.url);
  if (!link.destination) return notify({ message: i18n.t('pdf.deadLink') });
  const { pageNo, point } = link.destination;
  const page = document.pages.get().find(({ pdfPageNo }) => pdfPageNo === pageNo);
  const behind = page && point && (await pdfBehind(document.notebook.get(), page));
  const y = behind ? clamp((await askHost('locate', ...behind, point)).y - HEADROOM, 0, page.height) : 0;
  jumpToPage(stage, page?.id, y);
}

export async function followTappedLink(editor: Editor, tap: PageTap): Promise<void> {
  const behind = await pdfBehind(editor.document.notebook.get(), tap.page);
  // By now every other listener has had the tap, and what lies over the page goes first.
  const link = behind && !tap.answered && (await askHost('linkAt', ...behind, tap.point));
  if (link) await followPdfLink(editor, link);
}
