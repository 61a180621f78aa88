import { translation } from '../geometry/matrix';
import type { Page } from '../model/page';
import { dashedGuideLine } from '../selection/drags';
import type { EdgeScroll } from '../selection/EdgeScroll';
import { extentOfAll } from '../selection/extent';
import { insertSpace, pushDistance, pushedBy } from '../selection/insertSpace';
import type { Selection } from '../selection/Selection';
import type { Gesture, Lifted, Sample, Sketch, Tool, ToolHost } from './tool';

interface InsertSpaceOptions {
  readonly scroll?: EdgeScroll;
  /** Gets each push as it is made, which gives the page that was added if one was needed. */
  readonly onPush?: (done: Promise<Page | undefined>) => void;
}

interface Push {
  readonly page: Page;
  readonly y: number;
  /** Of the highest object that is pushed. */
  readonly top: number;
  readonly sketch: Sketch;
  readonly lifted?: Lifted;
}

/** Dragging down from a line opens a gap there, and dragging up closes one. */
export class InsertSpaceTool implements Tool {
  private push?: Push;

  constructor(
    private readonly host: ToolHost,
    private readonly selection: Selection,
    private readonly options: InsertSpaceOptions = {},
  ) {}

  down({ y }: Sample, { page }: Gesture): void {
    const { host } = this;
    const content = host.document.content(page.id);
    const objects = content ? pushedBy(content, y) : [];
    const lifted = objects.length ? host.lift(page.id, objects) : undefined;
    this.push = { page, y, top: extentOfAll(objects).minY, sketch: host.sketch(page.id), lifted };
    this.show(this.push, y);
  }

  move(samples: readonly Sample[]): void {
    const { push } = this;
    if (!push) return;
    const sample = samples[samples.length - 1];
    this.show(push, sample.y);
    this.options.scroll?.follow(push.page.id, sample, ({ y }) => this.show(push, y));
  }

  up(sample: Sample): void {
    const { push, host } = this;
    const by = push?.lifted && pushDistance(push.page, push.top, sample.y - push.y);
    if (!push || !by || !host.document.page(push.page.id)) return this.cancel();
    this.push = undefined;
    this.options.scroll?.stop();
    const done = insertSpace(this.selection, push.page, push.y, by).finally(() => takeAway(push));
    this.options.onPush?.(done);
  }

  cancel(): void {
    this.options.scroll?.stop();
    if (this.push) takeAway(this.push);
    this.push = undefined;
  }

  private show({ page, y, top, sketch, lifted }: Push, pointerY: number): void {
    const by = pushDistance(page, top, pointerY - y);
    lifted?.place(translation(0, by));
    sketch.update(
      [y, y + by].map((at) => dashedGuideLine({ x: 0, y: at }, { x: page.width, y: at }, this.host.zoom())),
    );
  }
}

function takeAway({ sketch, lifted }: Push): void {
  sketch.dismiss();
  lifted?.drop();
}
