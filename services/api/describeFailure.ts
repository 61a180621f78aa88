import { ApiFailure } from '@/engine/api/ApiFailure';

import { i18n } from '../i18n';
import { isStorageFull } from '../storage/isStorageFull';

/** What went wrong in a call, in words for the user. */
export function describeFailure(error: unknown): string {
  if (isStorageFull(error)) return i18n.t('common.storageFull');
  const cause = error instanceof Error ? error.message : String(error);
  const code = error instanceof ApiFailure ? error.code : 'other';
  return i18n.t([`account.failures.${code as 'other'}`, 'account.failures.other'], { cause });
}
