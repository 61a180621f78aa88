import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { notify } from '@/components/notices';
import { Row } from '@/components/Row';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { TEXT_STYLE_LIMITS } from '@/constants/text';
import { BUILT_IN_STYLES, styleFrom, wearsStyle } from '@/engine/text/styles';

import { defaultLookChanged, selectStyles, styleRemoved, styleSaved, type NamedStyle } from './textSlice';
import { useSheetFormatting } from './useFormatting';

const BUILT_IN = ['title', 'heading', 'body', 'caption'] as const;

export function StylesSheet({ onClose }: Closable): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { look, isEditing, change } = useSheetFormatting();
  const own = useSelector(selectStyles);
  const [typedName, setTypedName] = useState('');
  const [error, setError] = useState<string>();
  const builtIn = BUILT_IN.map((id) => ({ name: t(`text.styles.${id}`), look: BUILT_IN_STYLES[id] }));

  function refusalOf(name: string): string | undefined {
    const hasName = (style: NamedStyle): boolean => style.name === name;
    if (!name) return t('text.styles.needsName');
    if (builtIn.some(hasName)) return t('text.styles.nameTaken');
    const isFull = own.length >= TEXT_STYLE_LIMITS.count && !own.some(hasName);
    return isFull ? t('text.styles.full', { most: TEXT_STYLE_LIMITS.count }) : undefined;
  }

  function save(): void {
    const name = typedName.trim();
    const refusal = refusalOf(name);
    setError(refusal);
    if (refusal) return;
    dispatch(styleSaved({ name, look: styleFrom(look) }));
    setTypedName('');
  }

  function makeDefault(): void {
    dispatch(defaultLookChanged({ ...styleFrom(look), box: look.box }));
    notify({ message: t('text.styles.madeDefault') });
    onClose();
  }

  return (
    <Sheet title={t('text.styles.label')} onClose={onClose}>
      {[...builtIn, ...own].map((style, at) => {
        const isWorn = wearsStyle(look, style.look);
        const { size, bold, italic } = style.look.chars;
        const traits = [
          size && t('text.points', { value: size }),
          bold && t('text.bold'),
          italic && t('text.italic'),
        ];
        return (
          <Row key={at}>
            <ListRow
              label={style.name}
              detail={traits.filter(Boolean).join(' · ')}
              active={isWorn}
              trailing={isWorn && <Icon glyph="check" tone="accentText" />}
              style={styles.fill}
              onPress={() => {
                change(style.look, true);
                onClose();
              }}
            />
            {at >= builtIn.length && (
              <IconButton
                glyph="trash-2"
                label={t('text.styles.remove', { name: style.name })}
                onPress={() => dispatch(styleRemoved(style.name))}
              />
            )}
          </Row>
        );
      })}
      <TextField
        label={t('text.styles.name')}
        value={typedName}
        maxLength={TEXT_STYLE_LIMITS.nameLength}
        error={error}
        onChangeText={setTypedName}
        onSubmitEditing={save}
      />
      <Button label={t('text.styles.save')} glyph="plus" onPress={save} />
      {isEditing && <Button label={t('text.styles.makeDefault')} onPress={makeDefault} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
