import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SearchField } from '@/components/TextField';
import { arrangeNotebooks, SORT_KEYS } from '@/engine/library/arrange';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { SaveWarning } from '@/modules/notebook';
import { preferencesChanged, selectPreferences } from '@/modules/preferences';

import { NotebookShelf } from './NotebookShelf';
import { StorageWarning } from './StorageWarning';
import { useLibrary } from './useLibrary';

const SORT_GLYPH = { path: 'M7 4v16M3 16l4 4 4-4M14 6h7M14 12h5M14 18h3' };

interface Props {
  /** Buttons that bring a notebook in from elsewhere. */
  readonly importers: readonly ComponentType[];
  readonly banner?: ReactNode;
}

export function Library({ importers, banner }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const { libraryView, sortKey } = useSelector(selectPreferences);
  const { notebooks, failure } = useLibrary();
  const [filter, setFilter] = useState('');
  const [sorting, setSorting] = useState(false);
  const kept = notebooks?.filter(({ deletedAt }) => !deletedAt) ?? [];
  const otherView = libraryView === 'grid' ? 'list' : 'grid';

  const actions = (
    <>
      <IconButton
        glyph={SORT_GLYPH}
        variant="outlined"
        label={t('library.sort')}
        onPress={() => setSorting(true)}
      />
      <IconButton
        glyph={otherView}
        variant="outlined"
        label={t(`library.views.${otherView}`)}
        onPress={() => dispatch(preferencesChanged({ libraryView: otherView }))}
      />
      <IconButton
        glyph="trash-2"
        variant="outlined"
        label={t('bin.title')}
        onPress={() => navigation.navigate('Bin')}
      />
    </>
  );
  const header = (
    <>
      <SaveWarning />
      <Row style={styles.importers}>
        {importers.map((Importer, at) => (
          <View key={at} style={styles.importer}>
            <Importer />
          </View>
        ))}
      </Row>
      {banner}
    </>
  );
  const empty = kept.length ? (
    <BlankSlate glyph="search" title={t('library.noMatch')} hint={t('library.noMatchHint')} />
  ) : (
    <BlankSlate glyph="book" title={t('library.empty')} hint={t('library.emptyHint')}>
      <Button
        variant="primary"
        label={t('library.start')}
        onPress={() => navigation.navigate('NewNotebook')}
      />
    </BlankSlate>
  );
  return (
    <Screen layout="list" overline={t('library.overline')} title={t('library.title')} actions={actions}>
      <SearchField label={t('library.filter')} value={filter} onChangeText={setFilter} />
      {failure && <BlankSlate glyph="alert-circle" title={t('library.unreadable')} hint={failure} />}
      {notebooks && (
        <NotebookShelf
          notebooks={arrangeNotebooks(kept, filter, sortKey, i18n.language)}
          view={libraryView}
          header={header}
          empty={empty}
          footer={kept.length > 0 && <StorageWarning />}
        />
      )}
      {sorting && (
        <Sheet title={t('library.sortBy')} onClose={() => setSorting(false)}>
          <SegmentedControl
            label={t('library.sortBy')}
            choices={SORT_KEYS.map((value) => ({ value, label: t(`library.sortKeys.${value}`) }))}
            value={sortKey}
            onChange={(next) => dispatch(preferencesChanged({ sortKey: next }))}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ importers: { alignItems: 'flex-start' }, importer: { flex: 1 } });
