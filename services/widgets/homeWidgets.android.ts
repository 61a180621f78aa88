import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { i18n } from '../i18n';
import { invitationLayout, recentLayout, syncLayout } from './androidLayouts';
import type { HomeWidgets, WidgetContent } from './types';

const KEY = 'widgetContent';

// The names are those in app.json.
const LAYOUTS: Record<string, typeof recentLayout> = {
  RecentNotebooks: recentLayout,
  SyncStatus: syncLayout,
};

export const homeWidgets: HomeWidgets = {
  prepare: () =>
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      const saved = await AsyncStorage.getItem(KEY);
      renderWidget(
        saved
          ? LAYOUTS[widgetInfo.widgetName](JSON.parse(saved) as WidgetContent)
          : invitationLayout(i18n.t('common.appName'), i18n.t('widgets.empty')),
      );
    }),
  async show(read) {
    const content = await read();
    await AsyncStorage.setItem(KEY, JSON.stringify(content));
    for (const [widgetName, layout] of Object.entries(LAYOUTS))
      await requestWidgetUpdate({ widgetName, renderWidget: () => layout(content) });
  },
};
