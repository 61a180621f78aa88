import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/Button';
import { notify } from '@/components/notices';
import { Typography } from '@/components/Typography';
import { SPACE } from '@/constants/theme';
import { inviteLink } from '@/engine/session/invite';
import { useWatched } from '@/hooks/useWatched';
import { serverAddress } from '@/services/account/account';

const QR_SIZE = 160;

export function Invite({ code }: { readonly code: string }): ReactElement {
  const { t } = useTranslation();
  const link = inviteLink(useWatched(serverAddress), code);
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(link);
    notify({ isError: !copied, message: t(copied ? 'session.linkCopied' : 'session.linkNotCopied') });
  };
  return (
    <View style={styles.invite}>
      <Typography variant="display" selectable testID="session-code" style={styles.code}>
        {code}
      </Typography>
      <View accessible role="img" aria-label={t('session.qr')}>
        <QRCode value={link} size={QR_SIZE} quietZone={SPACE.lg} />
      </View>
      <Typography variant="detail" tone="muted" selectable>
        {link}
      </Typography>
      <Button glyph="link" label={t('session.copyLink')} onPress={() => void copy()} />
    </View>
  );
}

const styles = StyleSheet.create({
  invite: { alignItems: 'center', gap: SPACE.sm },
  code: { letterSpacing: SPACE.xs },
});
