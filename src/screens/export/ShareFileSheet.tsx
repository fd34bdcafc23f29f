import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/layout/IconTile';
import { InlineAlert } from '../../components/layout/InlineAlert';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { AppText } from '../../components/theme/AppText';
import type { OutputFile, ShareService } from '../../services/appServices';
import { useStores } from '../../services/stores/storesContext';

interface ShareFileSheetProps {
  title: string;
  file: OutputFile;
  /** What the user should know before sharing. */
  notes?: string[];
  onClose: () => void;
}

type ShareMethod = keyof ShareService;

const FAILURE_TITLES: Record<ShareMethod, string> = {
  shareFile: 'Could not share the file',
  saveFile: 'Could not save the file',
};

/** Closes once the file is shared or saved. Dismissing the system's dialog leaves it open. */
export function ShareFileSheet({
  title,
  file,
  notes = [],
  onClose,
}: ShareFileSheetProps): ReactElement {
  const { shareService } = useStores().services;
  const [isPending, setIsPending] = useState(false);
  const [failedMethod, setFailedMethod] = useState<ShareMethod | null>(null);

  async function sendFile(method: ShareMethod): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    setFailedMethod(null);
    try {
      if ((await shareService[method](file)) === 'completed') onClose();
    } catch {
      setFailedMethod(method);
    }
    setIsPending(false);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            title="Save to Files"
            variant="secondary"
            icon={Download}
            onPress={() => sendFile('saveFile')}
          />
          <Button title="Share" icon={Share} flexGrow={1} onPress={() => sendFile('shareFile')} />
        </>
      }
    >
      <View accessible style={styles.fileRow}>
        <IconTile icon={FileText} color="geometryAccent" tint="geometryTint" />
        <View style={styles.fileText}>
          <AppText variant="fieldValue">{file.fileName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {Math.ceil(file.bytes.length / 1024)} KB
          </AppText>
        </View>
      </View>
      {failedMethod && (
        <InlineAlert
          tone="danger"
          title={FAILURE_TITLES[failedMethod]}
          message="Check that this device has free space."
          action={{ title: 'Try again', onPress: () => sendFile(failedMethod) }}
        />
      )}
      {notes.map(note => (
        <InlineAlert key={note} message={note} />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 4 },
  fileText: { flex: 1 },
});
