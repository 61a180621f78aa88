import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';

import { CallSheet } from './CallSheet';
import { ChatSheet } from './ChatSheet';
import type { LiveSession } from './LiveSession';
import { SessionSheet } from './SessionSheet';
import { useEditorSession } from './useEditorSession';

function Bar({ session }: { readonly session: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLive = useWatched(session.line.isLive);
  const count = useWatched(session.participants).length;
  const unread = useWatched(session.chat.unread);
  const [open, setOpen] = useState<'session' | 'chat' | 'call'>();
  const close = (): void => setOpen(undefined);
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <ListRow
        glyph={isLive ? 'users' : 'wifi-off'}
        label={isLive ? t('session.live', { count }) : t('session.connecting')}
        style={styles.status}
        onPress={() => setOpen('session')}
      />
      <Button
        variant="quiet"
        glyph="message-circle"
        label={unread ? t('session.chatUnread', { number: unread }) : t('session.chat')}
        onPress={() => setOpen('chat')}
      />
      <IconButton glyph="phone" label={t('session.call')} onPress={() => setOpen('call')} />
      {open === 'session' && <SessionSheet onClose={close} />}
      {open === 'chat' && <ChatSheet session={session} onClose={close} />}
      {open === 'call' && <CallSheet sessionId={session.membership.sessionId} onClose={close} />}
    </SafeAreaView>
  );
}

export function SessionBar(): ReactElement | null {
  const session = useEditorSession();
  return session ? <Bar session={session} /> : null;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
  status: { flex: 1 },
}));
