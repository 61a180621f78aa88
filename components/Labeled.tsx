import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Row } from './Row';
import { Typography } from './Typography';

interface Props {
  readonly label: string;
  readonly value?: string;
  readonly children: ReactNode;
}

/** A visible caption over a control. The control carries its own accessible name. */
export function Labeled({ label, value, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Row style={styles.caption}>
        <Typography variant="label" tone="muted">
          {label}
        </Typography>
        {value !== undefined && <Typography variant="label">{value}</Typography>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  caption: { justifyContent: 'space-between' },
});
