import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Routes, TabRoutes } from '@/hooks/useAppNavigation';
import { usePalette, useScheme } from '@/hooks/useTheme';
import { FontsScreen } from '@/modules/fonts';
import { Bin, NewNotebookForm } from '@/modules/library';
import { Search } from '@/modules/search';
import { JoinScreen, SessionResumer } from '@/modules/session';

import { ContentLibraryScreen } from './screens/ContentLibraryScreen';
import { EditorScreen } from './screens/EditorScreen';
import { LibraryScreen } from './screens/LibraryScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const LINKING: LinkingOptions<Routes> = {
  prefixes: [createURL('/')],
  config: {
    // Puts the Library under a screen that is opened by its address, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Library: '',
          Search: 'search',
          ContentLibrary: 'discover',
          Settings: 'settings',
        },
      },
      NewNotebook: 'new',
      Editor: 'notebook/:notebookId',
      Join: 'join/:code?',
      Bin: 'bin',
      Fonts: 'settings/fonts',
    },
  },
};

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Search" component={Search} />
      <Tab.Screen name="ContentLibrary" component={ContentLibraryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().ground } };
  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <SessionResumer />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="NewNotebook" component={NewNotebookForm} />
        {/* A stroke that starts at the screen's edge must not swipe the Editor away. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Bin" component={Bin} />
        <Stack.Screen name="Fonts" component={FontsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
