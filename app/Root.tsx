import '@/services/i18n';

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { NoticeBar } from '@/components/NoticeBar';
import { PdfHostView } from '@/services/pdf/connection';
import { EntitlementRefresh } from '@/modules/billing';
import { LanguageFollower } from '@/modules/preferences';
import { SearchIndexing } from '@/modules/search';
import { WidgetUpdates } from '@/modules/widgets';
import { BackgroundSync } from '@/modules/sync';

import { Navigation } from './Navigation';
import { StorageGate } from './StorageGate';
import { persistor, store } from './store';
import { Themed } from './Themed';

export function Root(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <LanguageFollower />
            <Themed>
              <StorageGate>
                <Navigation />
                <BackgroundSync />
                <SearchIndexing />
                <EntitlementRefresh />
                <WidgetUpdates />
                <NoticeBar />
                <PdfHostView />
              </StorageGate>
            </Themed>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
