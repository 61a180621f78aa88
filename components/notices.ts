import { Watched } from '@/engine/events';

export interface Notice {
  readonly message: string;
  /** An error stays until it is dismissed. */
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const currentNotice = new Watched<Notice | undefined>(undefined);

/** Shows a bar at the bottom of the screen, in place of any that is there. */
export const notify = (notice: Notice): void => currentNotice.set(notice);

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
