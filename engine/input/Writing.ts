import { distance } from '../geometry/point';
import type { Sample, Tool } from '../tools/tool';
import type { Camera } from '../view/Camera';
import type { PageSlot } from '../view/PageLayout';
import type { Contact } from './pointer';

/** One pointer that drives a tool, with its samples turned from the view's coordinates into the page's. */
export class Writing {
  last: Sample;
  /** The farthest that the pointer has been from where it landed, in pixels. */
  reach = 0;
  /** A second finger that acts as Shift. */
  constrainedBy?: number;

  constructor(
    readonly contact: Contact,
    readonly tool: Tool,
    private readonly slot: PageSlot,
    private readonly camera: Camera,
  ) {
    this.last = contact.sample;
  }

  begin(): void {
    this.tool.down(this.onPage(this.last), { page: this.slot.page, device: this.contact.device });
  }

  move(samples: readonly Sample[]): void {
    this.last = samples[samples.length - 1];
    this.reach = Math.max(this.reach, distance(this.contact.sample, this.last));
    this.tool.move(samples.map((sample) => this.onPage(sample)));
  }

  finish(): void {
    this.tool.up(this.onPage(this.last));
  }

  private onPage(sample: Sample): Sample {
    const { camera, slot } = this;
    const point = camera.toPage(camera.layout.slotOf(slot.page.id) ?? slot, sample);
    return { ...sample, ...point, constrained: sample.constrained || this.constrainedBy !== undefined };
  }
}
