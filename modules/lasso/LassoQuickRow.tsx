import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { PillDivider } from '@/components/PillDivider';
import { useWatched } from '@/hooks/useWatched';

import { FilterSheet } from './FilterSheet';
import { GLYPHS } from './glyphs';
import { outlineChosen, selectLasso } from './lassoSlice';
import { usePageCommands } from './usePageCommands';
import { useLassoView } from './useSelection';

const MODES = ['loop', 'box', 'space'] as const;

export function LassoQuickRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { outline, ignored } = useSelector(selectLasso);
  const { selection, insertsSpace } = useLassoView();
  const chosen = useWatched(insertsSpace) ? 'space' : outline;
  const { paste, selectAll } = usePageCommands();
  const [isFiltering, setIsFiltering] = useState(false);
  const choose = (mode: (typeof MODES)[number]): void => {
    insertsSpace.set(mode === 'space');
    if (mode === 'space') selection.clear();
    else dispatch(outlineChosen(mode));
  };
  return (
    <>
      <Pill label={t('lasso.quickRow')}>
        {MODES.map((mode) => (
          <IconButton
            key={mode}
            glyph={GLYPHS[mode]}
            label={t(`lasso.modes.${mode}`)}
            active={mode === chosen}
            onPress={() => choose(mode)}
          />
        ))}
        <PillDivider />
        <IconButton
          glyph="filter"
          label={t('lasso.filter')}
          active={ignored.length > 0}
          onPress={() => setIsFiltering(true)}
        />
        <IconButton glyph="check-square" label={t('lasso.selectAll')} onPress={selectAll} />
        <IconButton glyph="clipboard" label={t('lasso.paste')} disabled={!paste} onPress={paste} />
      </Pill>
      {isFiltering && <FilterSheet onClose={() => setIsFiltering(false)} />}
    </>
  );
}
