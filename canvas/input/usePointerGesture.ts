import { useMemo } from 'react';
import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PointerSink } from '@/engine/input/pointer';
import { TouchRelay, type TouchReport } from '@/engine/input/TouchRelay';

interface Stylus {
  readonly pressure: number;
  readonly altitudeAngle: number;
}

/** iOS reports a touch before its pressure, and a pen that is just landing presses lightly. */
const LANDING: Stylus = { pressure: 0.1, altitudeAngle: Math.PI / 2 };
/** A pen that is taken for a finger comes with no pressure, and its ink then follows its speed. */
const UNFELT: Stylus = { ...LANDING, pressure: 0 };
const HOVER_ID = -1;
const TOOLS: Partial<Record<PointerType, TouchReport['tool']>> = {
  [PointerType.TOUCH]: 'touch',
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

function reportOf(
  phase: TouchReport['phase'],
  { id, x, y }: { id: number; x: number; y: number },
  type: PointerType,
  felt?: Stylus,
): TouchReport {
  'worklet';
  const tool = TOOLS[type] ?? 'other';
  const stylus = felt ?? (tool === 'pen' ? LANDING : UNFELT);
  const tilt = 90 - (stylus.altitudeAngle * 180) / Math.PI;
  // iOS divides by the greatest force, which gives NaN for a stylus that senses none.
  const pressure = Math.min(1, stylus.pressure || 0);
  // The events carry no time, so each is stamped here on the UI thread, before any wait for the JS thread.
  const sample = { x, y, pressure, tilt, time: performance.now(), constrained: false };
  return { phase, id, tool, sample };
}

/** Forwards every touch on a phone to the JS thread. */
export function usePointerGesture(sink: PointerSink): ComposedGesture {
  // Touch events tell the pointers apart, but only the pan's own events carry pressure and tilt.
  const stylus = useSharedValue<Stylus | undefined>(undefined);

  return useMemo(() => {
    const { report } = new TouchRelay(sink);
    const leave = (): void => sink.hover();
    const forward = (
      phase: TouchReport['phase'],
      { changedTouches, pointerType }: GestureTouchEvent,
    ): void => {
      'worklet';
      for (const touch of changedTouches)
        scheduleOnRN(report, reportOf(phase, touch, pointerType, stylus.get()));
    };
    const feel = ({ stylusData }: { stylusData?: Stylus }): void => {
      'worklet';
      stylus.set(stylusData);
    };
    const hoverAt = ({ x, y, pointerType }: { x: number; y: number; pointerType: PointerType }): void => {
      'worklet';
      scheduleOnRN(report, reportOf('hover', { id: HOVER_ID, x, y }, pointerType));
    };

    const touches = Gesture.Pan()
      .minDistance(0)
      .onBegin(feel)
      .onUpdate(feel)
      .onFinalize(() => stylus.set(undefined))
      .onTouchesDown((event) => forward('down', event))
      .onTouchesMove((event) => forward('move', event))
      .onTouchesUp((event) => forward('up', event))
      .onTouchesCancelled((event) => forward('cancel', event));
    const hover = Gesture.Hover()
      .onUpdate(hoverAt)
      .onFinalize(() => scheduleOnRN(leave));
    return Gesture.Simultaneous(touches, hover);
  }, [sink, stylus]);
}
