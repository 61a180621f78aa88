import { messageOf, notify } from '@/components/notices';
import { i18n } from '@/services/i18n';
import { faultOf } from '@/services/pdf/askHost';

/** Why something could not be done with a PDF, in the user's words. */
export function pdfFailure(error: unknown): string {
  const fault = faultOf(error);
  return fault ? i18n.t(`pdf.faults.${fault}`) : messageOf(error);
}

export const reportPdfFailure = (error: unknown): void =>
  notify({ isError: true, message: pdfFailure(error) });
