import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { Signal, Watched } from '@/engine/events';

export const useWatched = <Value>({ subscribe, get }: Watched<Value>): Value =>
  useSyncExternalStore(subscribe, get);

/** Renders again only when `read` gives another result after `source` fires. The result must be a primitive or kept. */
export const useDerived = <Result>(source: Pick<Signal<unknown>, 'subscribe'>, read: () => Result): Result =>
  useSyncExternalStore(source.subscribe, read);

export function useSignal<Event>(
  { subscribe }: Pick<Signal<Event>, 'subscribe'>,
  listener: (event: Event) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => subscribe((event) => onEvent(event)), [subscribe]);
}
