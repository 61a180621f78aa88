import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { billingSlice } from './billingSlice';

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** When the entitlement ends, or nothing if there is none or it has ended. */
export function useAdFreeUntil(): number | undefined {
  const end = useSelector(billingSlice.selectors.selectAdFreeEnd);
  return useSyncExternalStore(everyMinute, () => (end > Date.now() ? end : undefined));
}
