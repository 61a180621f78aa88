import { Watched } from '@/engine/events';

export const penIsDown = new Watched(false);
export const editorIsOpen = new Watched(false);

export async function penLifted(): Promise<void> {
  while (penIsDown.get()) {
    await new Promise<void>((resolve) => {
      const stop = penIsDown.subscribe(() => {
        stop();
        resolve();
      });
    });
  }
}
