import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type LayoutRectangle } from 'react-native';

import { messageOf, notify } from '@/components/notices';
import { Sheet, type Closable } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useEditor } from '@/modules/notebook';

import { Eyedropper } from './Eyedropper';
import { pagePicture, type PagePicture } from './pagePicture';

/** Shows the page in a sheet of its own, since the sheets that led here cover the canvas. */
export function EyedropperSheet({
  onPick,
  onClose,
}: Closable & { readonly onPick: (color: string) => void }): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const [picture, setPicture] = useState<PagePicture>();
  const [room, setRoom] = useState<LayoutRectangle>();
  useEffect(() => {
    pagePicture(editor).then(setPicture, (error: unknown) =>
      notify({ isError: true, message: messageOf(error) }),
    );
  }, [editor]);
  const pick = (color: string): void => {
    onPick(color);
    onClose();
  };
  return (
    <Sheet tall title={t('colors.eyedropper')} onClose={onClose}>
      <Typography variant="detail" tone="muted">
        {t('colors.eyedropperHint')}
      </Typography>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {picture && room ? (
          <Eyedropper
            picture={picture}
            fit={Math.min(room.width / picture.width, room.height / picture.height)}
            onPick={pick}
          />
        ) : (
          <ActivityIndicator aria-hidden />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
