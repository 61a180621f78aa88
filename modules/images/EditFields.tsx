import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SliderField } from '@/components/SliderField';
import { SwitchRow } from '@/components/SwitchRow';
import { Typography } from '@/components/Typography';
import { editedSize, flipped, withEdges, type ImageEdit } from '@/engine/images/imageEdit';
import { edgeColors } from '@/engine/images/keyColors';

import type { EditSource } from './openEditSource';

const EDGES = ['minX', 'maxX', 'minY', 'maxY'] as const;
const TONES = ['brightness', 'contrast', 'saturation'] as const;
const TOLERANCE = { default: 0.12, max: 0.6 };
const LEAST_SCALE = 0.1;

interface FieldsProps {
  readonly source: EditSource;
  readonly edit: ImageEdit;
  readonly onChange: (edit: ImageEdit) => void;
}

interface PercentProps {
  readonly label: string;
  readonly value: number;
  readonly min?: number;
  readonly max?: number;
  readonly onChange: (value: number) => void;
}

function PercentField({ min = 0, max = 1, ...field }: PercentProps): ReactElement {
  const { t } = useTranslation();
  const display = t('common.percent', { value: field.value });
  return <SliderField {...field} min={min} max={max} step={0.01} display={display} />;
}

export function CropFields({ edit, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {EDGES.map((edge) => {
        // Each slider says how much is cut away at its side.
        const fromSide = (share: number): number => (edge.startsWith('min') ? share : 1 - share);
        return (
          <PercentField
            key={edge}
            label={t(`images.edges.${edge}`)}
            value={fromSide(edit.crop[edge])}
            onChange={(cut) => onChange({ ...edit, crop: withEdges(edit.crop, { [edge]: fromSide(cut) }) })}
          />
        );
      })}
    </>
  );
}

export function SizeFields({ source, edit, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SliderField
        label={t('images.resize')}
        value={edit.scale}
        min={LEAST_SCALE}
        max={1}
        step={0.05}
        display={t('images.pixels', { ...editedSize(edit, source.size) })}
        onChange={(scale) => onChange({ ...edit, scale })}
      />
      <Row>
        {(['flipX', 'flipY'] as const).map((axis) => (
          <Button
            key={axis}
            label={t(`images.${axis}`)}
            style={styles.half}
            onPress={() => onChange(flipped(edit, axis))}
          />
        ))}
      </Row>
    </>
  );
}

export function ToneFields({ edit, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {TONES.map((tone) => (
        <PercentField
          key={tone}
          label={t(`images.${tone}`)}
          value={edit[tone]}
          min={-1}
          onChange={(value) => onChange({ ...edit, [tone]: value })}
        />
      ))}
    </>
  );
}

export function BackgroundFields({ source, edit, onChange }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { keying } = edit;
  const keyOnEdges = (): void => {
    const unflipped = (['flipX', 'flipY'] as const).filter((axis) => edit[axis]).reduce(flipped, edit);
    const keys = edgeColors(source.previewPixels, unflipped.crop);
    onChange({ ...edit, keying: { keys, tolerance: keying?.tolerance ?? TOLERANCE.default } });
  };
  return (
    <>
      <SwitchRow
        label={t('images.removeBackground')}
        value={!!keying}
        onChange={(on) => (on ? keyOnEdges() : onChange({ ...edit, keying: undefined }))}
      />
      {keying && (
        <>
          <Typography variant="detail" tone="muted">
            {t('images.backgroundHint')}
          </Typography>
          <PercentField
            label={t('images.tolerance')}
            value={keying.tolerance}
            max={TOLERANCE.max}
            onChange={(tolerance) => onChange({ ...edit, keying: { ...keying, tolerance } })}
          />
          <Button label={t('images.useEdges')} onPress={keyOnEdges} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
