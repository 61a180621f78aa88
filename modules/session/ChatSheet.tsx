import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet, type Closable } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Typography } from '@/components/Typography';
import { CHAT_MAX_LENGTH } from '@/constants/serverLimits';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';

import type { ChatMessage } from './Chat';
import type { LiveSession } from './LiveSession';

function Bubble({
  message,
  isOwn,
}: {
  readonly message: ChatMessage;
  readonly isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = isOwn ? t('session.you') : message.name;
  return (
    <View testID="chat-message" style={[styles.bubble, isOwn && styles.own]}>
      <Typography variant="caption" numberOfLines={1}>
        {message.sentAt ? t('session.sentBy', { name, at: new Date(message.sentAt) }) : t('session.sending')}
      </Typography>
      <Typography selectable>{message.text}</Typography>
    </View>
  );
}

export function ChatSheet({ session, onClose }: Closable & { readonly session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chat, membership } = session;
  const messages = useWatched(chat.messages);
  const draft = useWatched(chat.draft);
  const list = useRef<ScrollView>(null);
  useEffect(() => chat.unread.set(0), [chat, messages]);
  return (
    <Sheet tall title={t('session.chat')} onClose={onClose}>
      <ScrollView
        ref={list}
        role="log"
        tabIndex={0}
        aria-label={t('session.messages')}
        style={styles.fill}
        contentContainerStyle={styles.messages}
        onContentSizeChange={() => list.current?.scrollToEnd({ animated: false })}
      >
        {messages.length === 0 && <Typography tone="muted">{t('session.noMessages')}</Typography>}
        {messages.map((message) => (
          <Bubble key={message.id} message={message} isOwn={message.userId === membership.userId} />
        ))}
      </ScrollView>
      <Row style={styles.composer}>
        <View style={styles.fill}>
          <TextField
            label={t('session.message')}
            value={draft}
            maxLength={CHAT_MAX_LENGTH}
            enterKeyHint="send"
            blurOnSubmit={false}
            onChangeText={(text) => chat.draft.set(text)}
            onSubmitEditing={() => chat.sendDraft()}
          />
        </View>
        <IconButton
          glyph="send"
          variant="filled"
          label={t('session.send')}
          disabled={!draft.trim()}
          onPress={() => chat.sendDraft()}
        />
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  messages: { gap: SPACE.sm },
  composer: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.ground,
  },
  own: { alignSelf: 'flex-end', backgroundColor: palette.accentWash },
}));
