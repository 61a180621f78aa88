import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Search: undefined;
  ContentLibrary: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewNotebook: undefined;
  /** With `pageId` it opens on that page, and otherwise where the notebook was left. */
  Editor: { notebookId: string; pageId?: string };
  Join: { code?: string } | undefined;
  Bin: undefined;
  Fonts: undefined;
};

export const useAppNavigation = (): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();
