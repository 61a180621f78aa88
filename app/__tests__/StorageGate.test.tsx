import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { sweepStorage } from '@/services/storage/sweep';

import { StorageGate } from '../StorageGate';

jest.mock('@/services/storage/sweep', () => ({ sweepStorage: jest.fn(async () => {}) }));

test('storage is not swept again when Android rebuilds the screens', async () => {
  for (const text of ['first', 'rebuilt']) {
    const { unmount } = render(
      <StorageGate>
        <Text>{text}</Text>
      </StorageGate>,
    );
    await screen.findByText(text, {}, { timeout: 20_000 });
    unmount();
  }
  expect(sweepStorage).toHaveBeenCalledTimes(1);
});
