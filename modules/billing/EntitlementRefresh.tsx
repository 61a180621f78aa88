import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { entitlementSchema } from '@/engine/api/accounts';
import { useOnline } from '@/hooks/useOnline';
import { useAccount } from '@/modules/account';
import { signedRequest } from '@/services/api/signedRequest';
import { billing } from '@/services/billing/billing';

import { entitlementsLearned } from './billingSlice';

const keepLastKnown = (): void => {};

/** Asks the store at each start, and the server at each sign-in and reconnection. */
export function EntitlementRefresh(): null {
  const dispatch = useDispatch();
  const accountId = useAccount()?.id;
  const isOnline = useOnline();
  useEffect(() => {
    billing.entitlement().then((device) => dispatch(entitlementsLearned({ device })), keepLastKnown);
  }, [dispatch]);
  useEffect(() => {
    if (!accountId) dispatch(entitlementsLearned({ account: undefined }));
    if (!accountId || !isOnline) return;
    const controller = new AbortController();
    signedRequest({ url: '/me', signal: controller.signal })
      .then(({ data }) => dispatch(entitlementsLearned({ account: entitlementSchema.parse(data) })))
      .catch(keepLastKnown);
    return () => controller.abort();
  }, [accountId, isOnline, dispatch]);
  return null;
}
