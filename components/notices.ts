import { Watched } from '@/engine/events';
import { i18n } from '@/services/i18n';
import { isStorageFull } from '@/services/storage/isStorageFull';

interface Notice {
  readonly message: string;
  /** An error stays until it is dismissed. */
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const currentNotice = new Watched<Notice | undefined>(undefined);

/** Shows a bar at the bottom of the screen, in place of any that is there. */
export const notify = (notice: Notice): void => currentNotice.set(notice);

export function messageOf(error: unknown): string {
  if (isStorageFull(error)) return i18n.t('common.storageFull');
  return error instanceof Error ? error.message : String(error);
}

export const reportUnsaved = (error: unknown): void =>
  notify({ isError: true, message: i18n.t('library.failed', { cause: messageOf(error) }) });
