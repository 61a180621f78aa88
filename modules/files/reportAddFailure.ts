import { messageOf, notify } from '@/components/notices';
import { RefusedFile } from '@/engine/media/fileTypes';
import { i18n } from '@/services/i18n';

const MEGABYTE = 1024 * 1024;

function explain(error: unknown): string {
  if (!(error instanceof RefusedFile)) return i18n.t('media.addFailed', { cause: messageOf(error) });
  const { reason, limit = 0 } = error;
  if (reason === 'tooManyBytes') return i18n.t('media.tooManyBytes', { megabytes: limit / MEGABYTE });
  if (reason === 'tooManyPixels') return i18n.t('media.tooManyPixels', { pixels: limit });
  return i18n.t('common.unsupportedFile');
}

/** Tells the user why an image or a clip could not be added. */
export const reportAddFailure = (error: unknown): void => notify({ isError: true, message: explain(error) });
