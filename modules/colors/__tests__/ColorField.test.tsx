import '@/services/i18n';

import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ColorField, colorsSlice } from '..';

test('trying colours in the picker reports only the last, which becomes a recent one', async () => {
  const store = configureStore({ reducer: combineSlices(colorsSlice) });
  const onChange = jest.fn();
  render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ColorField label="Cover" value={undefined} suggestions={['#FF0000']} onChange={onChange} />
      </SafeAreaInsetsContext>
    </Provider>,
  );
  fireEvent.press(await screen.findByLabelText('More colours'));
  fireEvent.press(await screen.findByLabelText('Pale pink'));
  fireEvent.press(await screen.findByLabelText('Hue and shade'));
  expect(screen.getByLabelText('Hue')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Hex code'), '0af');
  fireEvent.press(await screen.findByLabelText('Done'));
  expect(onChange.mock.calls).toEqual([['#00AAFF']]);
  expect(store.getState().colors.recent).toEqual(['#00AAFF']);
});
