import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, Suspense, type ReactElement } from 'react';

import { LARGE_FALLBACKS } from '@/canvas/fonts/bundledFiles';
import { loadSkia } from '@/canvas/loadSkia';
import { host } from '@/services/platform/host';
import { homeWidgets } from '@/services/widgets/homeWidgets';

host.prepare();
host.keepOffline(LARGE_FALLBACKS);
homeWidgets.prepare();
void preventAutoHideAsync();

// On the web, Skia's modules read the loaded engine as they are imported, so the app is imported after it.
const Root = lazy(async () => {
  await loadSkia();
  return { default: (await import('./Root')).Root };
});

export function Launcher(): ReactElement {
  return (
    <Suspense>
      <Root />
    </Suspense>
  );
}
