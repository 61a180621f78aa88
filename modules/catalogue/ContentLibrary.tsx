import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BlankSlate } from '@/components/BlankSlate';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LIBRARY_CATEGORIES, type LibraryItem } from '@/engine/api/catalogue';
import { useLibrary } from '@/modules/library';
import { listLibrary } from '@/services/api/catalogue';

import { selectNotebookIds } from './catalogueSlice';
import { ItemCard } from './ItemCard';
import { Listing } from './Listing';

export function ContentLibrary({ banner }: { readonly banner: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const notebookIds = useSelector(selectNotebookIds);
  const { notebooks } = useLibrary();
  const [category, setCategory] = useState<LibraryItem['category']>('books');

  const shelf = (items: LibraryItem[]): ReactNode => {
    const shown = items.filter((item) => item.category === category);
    return (
      <>
        <SegmentedControl
          label={t('catalogue.category')}
          choices={LIBRARY_CATEGORIES.map((value) => ({ value, label: t(`catalogue.categories.${value}`) }))}
          value={category}
          onChange={setCategory}
        />
        {shown.map((item) => (
          <ItemCard
            key={item.id}
            item={item}
            downloadedAs={
              notebooks?.find(({ id, deletedAt }) => id === notebookIds[item.id] && !deletedAt)?.id
            }
          />
        ))}
        {!shown.length && (
          <BlankSlate glyph="inbox" title={t('catalogue.empty')} hint={t('catalogue.emptyHint')} />
        )}
      </>
    );
  };
  return (
    <Screen overline={t('catalogue.overline')} title={t('catalogue.title')}>
      {banner}
      {/* Each visit reads the catalogue afresh. */}
      {isFocused && (
        <Listing load={listLibrary} offlineTitle={t('catalogue.offline')}>
          {shelf}
        </Listing>
      )}
    </Screen>
  );
}
