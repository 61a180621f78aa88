import { useMemo } from 'react';
import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Contact, PointerSink } from '@/engine/input/pointer';
import type { Device } from '@/engine/tools/tool';

type Phase = 'down' | 'move' | 'up' | 'cancel' | 'hover';

interface Stylus {
  readonly pressure: number;
  readonly altitudeAngle: number;
}

const UPRIGHT: Stylus = { pressure: 0.5, altitudeAngle: Math.PI / 2 };

function contactOf(id: number, x: number, y: number, type: PointerType, stylus: Stylus): Contact {
  'worklet';
  const device: Device = type === PointerType.STYLUS ? 'pen' : type === PointerType.MOUSE ? 'mouse' : 'touch';
  const tilt = 90 - (stylus.altitudeAngle * 180) / Math.PI;
  // The events carry no time, so each is stamped here on the UI thread, before any wait for the JS thread.
  const sample = { x, y, pressure: stylus.pressure, tilt, time: performance.now(), constrained: false };
  return { id, device, intent: 'write', sample };
}

/** Forwards every touch on a phone to the JS thread. */
export function usePointerGesture(sink: PointerSink): ComposedGesture {
  // Touch events tell the pointers apart, but only the pan's own events carry pressure and tilt.
  const stylus = useSharedValue(UPRIGHT);

  return useMemo(() => {
    const deliver = (phase: Phase, contact: Contact): void => {
      if (phase === 'down') sink.down(contact);
      else if (phase === 'move') sink.move(contact.id, [contact.sample]);
      else if (phase === 'up') sink.up(contact.id, contact.sample);
      else if (phase === 'cancel') sink.cancel(contact.id);
      else sink.hover(contact);
    };
    const leave = (): void => sink.hover();
    const forward = (phase: Phase, { changedTouches, pointerType }: GestureTouchEvent): void => {
      'worklet';
      for (const { id, x, y } of changedTouches) {
        scheduleOnRN(deliver, phase, contactOf(id, x, y, pointerType, stylus.get()));
      }
    };

    const touches = Gesture.Pan()
      .minDistance(0)
      .onBegin(({ stylusData }) => stylus.set(stylusData ?? UPRIGHT))
      .onUpdate(({ stylusData }) => stylus.set(stylusData ?? UPRIGHT))
      .onTouchesDown((event) => forward('down', event))
      .onTouchesMove((event) => forward('move', event))
      .onTouchesUp((event) => forward('up', event))
      .onTouchesCancelled((event) => forward('cancel', event));
    const hover = Gesture.Hover()
      .onUpdate(({ x, y, pointerType }) =>
        scheduleOnRN(deliver, 'hover', contactOf(-1, x, y, pointerType, UPRIGHT)),
      )
      .onFinalize(() => scheduleOnRN(leave));
    return Gesture.Simultaneous(touches, hover);
  }, [sink, stylus]);
}
