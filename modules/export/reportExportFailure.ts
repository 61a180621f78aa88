import { notify } from '@/components/notices';
import { pdfFailure } from '@/modules/pdf';
import { i18n } from '@/services/i18n';

export const reportExportFailure = (error: unknown): void =>
  notify({ isError: true, message: i18n.t('files.exportFailed', { cause: pdfFailure(error) }) });
