import { createWidget } from 'expo-widgets';

import { PALETTES } from '@/constants/theme';

import { recentLayout, syncLayout } from './iosLayouts';
import type { HomeWidgets } from './types';

// The names are those in app.json.
const recentWidget = createWidget('RecentNotebooks', recentLayout);
const syncWidget = createWidget('SyncStatus', syncLayout);

export const homeWidgets: HomeWidgets = {
  prepare() {},
  async show(read) {
    const { recent, sync } = await read();
    recentWidget.updateSnapshot({ content: recent, palettes: PALETTES });
    syncWidget.updateSnapshot({ content: sync, palettes: PALETTES });
  },
};
