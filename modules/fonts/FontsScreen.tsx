import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { reportUnsaved } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { removeFamily } from '@/services/storage/fonts';

import { FamilyName } from './FamilyName';
import { ImportFontButton } from './ImportFontButton';
import { BUNDLED, useImportedFamilies } from './useFamilies';

export function FontsPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Panel>
      <ListRow
        glyph="type"
        label={t('fonts.title')}
        detail={t('fonts.hint')}
        trailing={<Icon glyph="chevron-right" tone="muted" />}
        onPress={() => navigation.navigate('Fonts')}
      />
    </Panel>
  );
}

export function FontsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const families = useImportedFamilies();
  const [removing, setRemoving] = useState<string>();
  return (
    <Screen
      overline={t('settings.title')}
      title={t('fonts.title')}
      onBack={navigation.goBack}
      footer={<ImportFontButton variant="primary" />}
    >
      {families.length === 0 && <BlankSlate glyph="type" title={t('fonts.none')} hint={t('fonts.hint')} />}
      {families.map((family) => (
        <Panel key={family.name}>
          <Row>
            <FamilyName family={family} />
            <IconButton
              glyph="trash-2"
              label={t('fonts.removeNamed', { name: family.name })}
              onPress={() => setRemoving(family.name)}
            />
          </Row>
          {family.faces.map(({ id, styleName, bytes }) => (
            <Row key={id} style={styles.face}>
              <Typography variant="detail">{styleName}</Typography>
              <Typography variant="detail" tone="muted">
                {t('fonts.size', { size: Math.ceil(bytes / 1000) })}
              </Typography>
            </Row>
          ))}
        </Panel>
      ))}
      <Panel title={t('fonts.bundled')}>
        {BUNDLED.map((family) => (
          <Row key={family.id}>
            <FamilyName family={family} />
          </Row>
        ))}
      </Panel>
      {removing && (
        <ConfirmSheet
          title={removing}
          message={t('fonts.removeHint')}
          confirmLabel={t('fonts.remove')}
          onConfirm={() => removeFamily(removing).catch(reportUnsaved)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ face: { justifyContent: 'space-between' } });
