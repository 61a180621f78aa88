import { Linking } from 'react-native';

import { notify } from '@/components/notices';
import { safeUrl } from '@/engine/pdf/safeUrl';
import { i18n } from '@/services/i18n';
import { openWebsite } from '@/services/openWebsite';

/** Opens an http, https or mailto address, and says so for any other. */
export function openUrl(address: string): void {
  const url = safeUrl(address);
  if (!url) return notify({ message: i18n.t('pdf.unsafeLink') });
  const opening = url.startsWith('mailto:') ? Linking.openURL(url) : openWebsite(url);
  opening.catch(() => notify({ isError: true, message: i18n.t('pdf.linkFailed') }));
}
