import { FlashList } from '@shopify/flash-list';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { reportUnsaved } from '@/components/notices';
import { Panel } from '@/components/Panel';
import { Screen } from '@/components/Screen';
import { Typography } from '@/components/Typography';
import { BIN_DAYS } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';

import { readBin, type BinEntry } from './binEntries';
import { useLibrary } from './useLibrary';

export function Bin(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const clearance = useTabBarClearance();
  const { notebooks } = useLibrary();
  const [entries, setEntries] = useState<BinEntry[]>();
  const [purging, setPurging] = useState<BinEntry>();
  useEffect(() => void (notebooks && readBin(notebooks).then(setEntries, reportUnsaved)), [notebooks]);

  const renderEntry = ({ item }: { item: BinEntry }): ReactElement => (
    <Panel style={styles.entry}>
      <View style={styles.text}>
        <Typography variant="strong" numberOfLines={2}>
          {item.title}
        </Typography>
        <Typography variant="caption" tone="muted">
          {t('bin.daysLeft', { count: Math.max(0, BIN_DAYS - differenceInDays(new Date(), item.deletedAt)) })}
        </Typography>
      </View>
      <Button
        label={t('bin.restore')}
        accessibilityHint={item.title}
        onPress={() => item.restore().catch(reportUnsaved)}
      />
      <IconButton
        glyph="trash-2"
        label={t('bin.purge')}
        accessibilityHint={item.title}
        onPress={() => setPurging(item)}
      />
    </Panel>
  );
  return (
    <Screen layout="list" overline={t('library.title')} title={t('bin.title')} onBack={navigation.goBack}>
      {entries && (
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: clearance }}
          ListEmptyComponent={
            <BlankSlate glyph="trash-2" title={t('bin.empty')} hint={t('bin.hint', { days: BIN_DAYS })} />
          }
        />
      )}
      {purging && (
        <ConfirmSheet
          title={purging.title}
          message={t('bin.purgeWarning')}
          confirmLabel={t('bin.purge')}
          onConfirm={() => purging.purge().catch(reportUnsaved)}
          onClose={() => setPurging(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginBottom: SPACE.md },
  text: { flex: 1 },
});
