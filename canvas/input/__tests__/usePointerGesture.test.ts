import { renderHook, waitFor } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { usePointerGesture } from '../usePointerGesture';

const touchAt = (x) => ({ changedTouches: [{ id: 0, x, y: 20 }], pointerType: PointerType.STYLUS });

test('a stylus’s samples reach the sink with their own pressure and tilt, never the last stroke’s', async () => {
  const samples = [];
  const sink = {
    down: ({ device, sample }) => samples.push({ device, ...sample }),
    move: (_, [sample]) => samples.push(sample),
    up() {},
  };
  const { result } = renderHook(() => usePointerGesture(sink));
  const [{ handlers }] = result.current.toGestureArray();

  // In the order in which iOS sends them.
  for (const stylusData of [
    { pressure: 0.9, altitudeAngle: Math.PI / 3 },
    { pressure: NaN, altitudeAngle: Math.PI / 2 },
  ]) {
    handlers.onTouchesDown(touchAt(10));
    handlers.onBegin({ stylusData });
    handlers.onTouchesMove(touchAt(15));
    handlers.onTouchesUp(touchAt(15));
    handlers.onFinalize();
  }
  await waitFor(() => expect(samples).toHaveLength(4));
  expect(samples).toMatchObject([
    { device: 'pen', x: 10, pressure: 0.1 },
    { x: 15, pressure: 0.9, tilt: expect.closeTo(30) },
    { device: 'pen', x: 10, pressure: 0.1 },
    { x: 15, pressure: 0, tilt: 0 },
  ]);
});
