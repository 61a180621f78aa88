import { notify } from '@/components/notices';
import { SESSION_SEATS } from '@/constants/serverLimits';
import { failureCodeOf } from '@/engine/api/ApiFailure';
import { describeFailure } from '@/services/api/describeFailure';
import { i18n } from '@/services/i18n';

export function describeSessionFailure(error: unknown): string {
  const code = failureCodeOf(error);
  return code === 'not_found' || code === 'session_closed' || code === 'session_full' || code === 'replaced'
    ? i18n.t(`session.failures.${code}`, { seats: SESSION_SEATS })
    : describeFailure(error);
}

export const reportFailure =
  (what: 'notShared' | 'notReceived' | 'notSent' | 'notStarted' | 'notRestored' | 'lost') =>
  (error: unknown): void =>
    notify({
      isError: true,
      message: i18n.t(`session.reports.${what}`, { cause: describeSessionFailure(error) }),
    });
