import { AppRegistry, Platform } from 'react-native';

import { listNotebooks } from '@/services/storage/notebooks';
import { homeWidgets } from '@/services/widgets/homeWidgets';
import { shownWidgets } from '@/testing/widgetMocks';

import { readWidgetContent } from '../readWidgetContent';

jest.mock('@/services/storage/notebooks', () => ({ listNotebooks: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `hnp://${path}` }));

/** Runs a layout's text as the iOS extension does: with nothing in scope but JSX and the names of @expo/ui. */
function runLayout({ layout, props }) {
  const { jsx } = jest.requireActual('../../../node_modules/expo-widgets/bundle/jsx-runtime-stub');
  const names =
    'HStack Image Link Spacer Text VStack containerBackground font foregroundStyle lineLimit widgetURL';
  const scope = {
    ...Object.fromEntries(names.split(' ').map((name) => [name, (...given) => ({ [name]: given })])),
    ...{ _jsx: jsx, _jsxs: jsx, _jsxDEV: jsx, _jsxFileName: '' },
  };
  const run = new Function(...Object.keys(scope), `return ${layout}`)(...Object.values(scope));
  expect(run({}, {})).toBeTruthy();
  return run(props, { colorScheme: 'dark' });
}

const drawn = (name) =>
  JSON.stringify(Platform.OS === 'ios' ? runLayout(shownWidgets[name]) : shownWidgets[name].dark);

async function show(notebooks, ...status) {
  listNotebooks.mockResolvedValue(notebooks);
  await homeWidgets.show(() => readWidgetContent(...status));
  await new Promise((resolve) => setTimeout(resolve));
}

test('the four last edited notebooks link to the Editor, without those in the bin', async () => {
  const notebooks = [1, 2, 3, 4, 5, 6].map((id) => ({
    id,
    title: `Book ${id}`,
    coverColor: '#6366F1',
    updatedAt: id,
    deletedAt: id === 5 ? 1 : undefined,
  }));
  await show(notebooks, 'local');
  expect(drawn('RecentNotebooks').match(/hnp:[^"]+/g)).toEqual(
    [6, 4, 3, 2].map((id) => `hnp://notebook/${id}`),
  );
  expect(drawn('RecentNotebooks')).toContain('Book 6');
  expect(drawn('SyncStatus')).toContain('Not connected');
});

test('an account shows its state and last sync, and no notebooks an invitation', async () => {
  await show([], 'pending', new Date(2027, 0, 5, 12).getTime());
  expect(drawn('RecentNotebooks')).toContain('Open the app to start a notebook');
  expect(drawn('SyncStatus')).toMatch(/Pending.*Last synced Jan 5, 2027/);
});

if (Platform.OS === 'android')
  test('a widget that is added while the app is closed shows what was last saved', async () => {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
    homeWidgets.prepare();
    await show([], 'conflict');
    delete shownWidgets.SyncStatus;
    await register.mock.calls[0][1]()({
      widgetAction: 'WIDGET_ADDED',
      widgetName: 'SyncStatus',
      widgetId: 2,
    });
    expect(drawn('SyncStatus')).toContain('Conflict');
  });
