import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { DisplayView } from './display/DisplayView';
import type { Stage } from './Stage';

interface Props {
  readonly stage: Stage;
  /** The room that floating controls take at these edges. */
  readonly top?: number;
  readonly bottom?: number;
  readonly pageIdPrefix?: string;
}

/** Fills its parent with a stage's pages. It renders only when its size changes. */
export function StageView({ stage, top = 0, bottom = 0, pageIdPrefix = 'page-' }: Props): ReactElement {
  const [size, setSize] = useState<LayoutRectangle>();
  const { scale: density } = useWindowDimensions();
  useEffect(() => {
    if (size?.width) stage.resize({ width: size.width, height: size.height, density, top, bottom });
  }, [stage, size, density, top, bottom]);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <DisplayView onDisplay={stage.attach} pointers={stage.input} pageIdPrefix={pageIdPrefix} />
    </View>
  );
}
