import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BlankSlate } from '@/components/BlankSlate';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { QUERY_MAX_LENGTH, RESULTS_A_BATCH } from '@/constants/search';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTabBarClearance } from '@/hooks/useTabBarClearance';
import { useWatched } from '@/hooks/useWatched';
import type { SearchResult } from '@/services/storage/search';

import { indexer } from './indexing';
import { openedResult } from './MatchMarks';
import { ResultCard } from './ResultCard';
import { useSearch, useUnsearchablePdfs } from './useSearch';

const LEAST_CARD_HEIGHT = 80;

export function Search(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const clearance = useTabBarClearance();
  const [asked, setAsked] = useState({ query: '', limit: RESULTS_A_BATCH });
  const { query, results, hasMore, failure } = useSearch(asked.query, asked.limit);
  const unsearchable = useUnsearchablePdfs();
  const list = useRef<FlatList<SearchResult>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const isIndexing = useWatched(indexer.isBusy);

  const open = ({ notebookId, page }: SearchResult): void => {
    openedResult.set(page && { pageId: page.id, query });
    navigation.navigate('Editor', { notebookId, pageId: page?.id });
  };
  const state = query.trim() ? 'noMatch' : 'start';
  const empty = failure ? (
    <BlankSlate glyph="alert-circle" title={t('search.failed')} hint={failure} />
  ) : (
    <BlankSlate glyph="search" title={t(`search.${state}`)} hint={t(`search.${state}Hint`)} />
  );
  const notes = [
    ...(isIndexing ? [t('search.indexing')] : []),
    ...unsearchable.map(({ title, isUnread }) =>
      t(isUnread ? 'search.unread' : 'search.noTextLayer', { title }),
    ),
  ];
  const footer = (
    <View style={styles.footer}>
      {hasMore && (
        <Button
          label={t('search.more')}
          onPress={() => setAsked({ ...asked, limit: asked.limit + RESULTS_A_BATCH })}
        />
      )}
      {notes.map((note, at) => (
        <Typography key={at} variant="detail" tone="muted">
          {note}
        </Typography>
      ))}
    </View>
  );
  return (
    <Screen overline={t('library.overline')} title={t('search.title')} layout="list">
      <SearchField
        label={t('search.field')}
        value={asked.query}
        maxLength={QUERY_MAX_LENGTH}
        autoCapitalize="none"
        onChangeText={(next) => setAsked({ query: next, limit: RESULTS_A_BATCH })}
      />
      {/* FlashList measures and renders several times over before it shows anything, which doubles the wait. */}
      <FlatList
        ref={list}
        data={results}
        // By position, so that each key typed fills the same cards anew.
        keyExtractor={(_, at) => String(at)}
        initialNumToRender={Math.ceil(height / LEAST_CARD_HEIGHT)}
        windowSize={3}
        renderItem={({ item }) => <ResultCard result={item} onOpen={() => open(item)} />}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: clearance }}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACE.md, gap: SPACE.sm } });
