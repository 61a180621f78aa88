import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { Typography } from '@/components/Typography';
import { entitlementSchema } from '@/engine/api/accounts';
import { account } from '@/services/account/account';
import { describeFailure } from '@/services/api/describeFailure';
import { signedRequest } from '@/services/api/signedRequest';
import { billing } from '@/services/billing/billing';
import type { Plan, Purchase } from '@/services/billing/types';

import { entitlementsLearned } from './billingSlice';
import { useAdFreeUntil } from './useAdFreeUntil';

const report = (error: unknown): void => notify({ isError: true, message: describeFailure(error) });

export function SubscriptionPanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const until = useAdFreeUntil();
  const [plans, setPlans] = useState<readonly Plan[]>([]);
  const [busy, setBusy] = useState(false);
  useEffect(() => void billing.getPlans().then(setPlans, report), []);

  const keep = async ({ entitlement, proof }: Purchase): Promise<void> => {
    dispatch(entitlementsLearned({ device: entitlement }));
    if (!proof || !account.get()) return;
    const { data } = await signedRequest({ method: 'POST', url: '/receipts', data: proof });
    dispatch(entitlementsLearned({ account: entitlementSchema.parse(data) }));
  };
  const settle = (asked: Promise<Purchase | undefined>, onNone?: () => void): void => {
    setBusy(true);
    void asked
      .then((purchase) => (purchase ? keep(purchase) : onNone?.()))
      .catch(report)
      .finally(() => setBusy(false));
  };
  return (
    <Panel title={t('billing.title')}>
      <Typography tone={until ? 'good' : 'ink'} aria-live="polite">
        {until ? t('billing.active', { date: new Date(until) }) : t('billing.pitch')}
      </Typography>
      {plans.some(({ price }) => !price) && (
        <Typography variant="detail" tone="muted">
          {t('billing.noCharge')}
        </Typography>
      )}
      {!until &&
        plans.map(({ id, period, price }) => (
          <Button
            key={id}
            label={t('billing.plan', {
              name: t(`billing.plans.${period}`),
              price: price ?? t('billing.free'),
            })}
            disabled={busy}
            onPress={() => settle(billing.buy(id))}
          />
        ))}
      <Button
        variant="quiet"
        label={t('billing.restore')}
        disabled={busy}
        onPress={() => settle(billing.restore(), () => notify({ message: t('billing.nothingToRestore') }))}
      />
    </Panel>
  );
}
