import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressMeter } from '@/components/ProgressMeter';
import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { pickFiles } from '@/services/files/pickFiles';
import type { IncomingFile } from '@/services/files/types';
import { askHost, faultOf } from '@/services/pdf/askHost';

import { importPdf, PDF_MIME } from './importPdf';
import { PasswordSheet } from './PasswordSheet';
import { reportPdfFailure } from './pdfFailure';

export function ImportPdfButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [progress, setProgress] = useState<number>();
  const [locked, setLocked] = useState<IncomingFile>();

  const open = async (file: IncomingFile, password?: string): Promise<void> => {
    setProgress(0);
    const notebookId = await importPdf(file, password, setProgress).finally(() => setProgress(undefined));
    setLocked(undefined);
    navigation.navigate('Editor', { notebookId });
  };
  const pick = async (): Promise<void> => {
    // The host starts while the user chooses. If it cannot, the import says so.
    askHost('start').catch(() => {});
    const [file] = await pickFiles({ type: PDF_MIME });
    if (!file) return;
    await open(file).catch((error: unknown) =>
      faultOf(error) === 'password' ? setLocked(file) : reportPdfFailure(error),
    );
  };
  return (
    <View style={styles.box}>
      <Button
        variant="tile"
        glyph="file-text"
        label={t('pdf.import')}
        busy={progress !== undefined}
        onPress={() => void pick().catch(reportPdfFailure)}
      />
      {progress !== undefined && (
        <ProgressMeter label={t('pdf.importing')} progress={progress || undefined} />
      )}
      {locked && (
        <PasswordSheet onSubmit={(password) => open(locked, password)} onClose={() => setLocked(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: SPACE.xs } });
