import { useState } from 'react';
import { View } from 'react-native';

import type { BackupFile } from '@/backup/write-backup';
import { SheetBody } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatCount, joinDetails } from '@/domain/text';
import { useActions, useServices } from '@/stores/notebook-context';

import { describeMissingImages, formatEntryCount, formatFileSize } from './backup-text';

type Destination = 'shareSheet' | 'directory';

const NOTICES = {
  // The share sheet resolves the same way on cancel, so this cannot say that the file was saved.
  shared: { tone: 'info', message: 'Check that the file arrived before you rely on it.' },
  copied: { tone: 'success', message: 'Copied to the folder you chose.' },
  shareSheetFailed: { tone: 'danger', message: 'Couldn’t share the backup. Try again.' },
  directoryFailed: { tone: 'danger', message: 'Couldn’t copy the backup. Try another folder.' },
} satisfies Record<string, NoticeProps>;

function FileLabel({ file }: { file: BackupFile }) {
  return (
    <View className="gap-1 rounded-control border border-headerRaised bg-header px-3.5 py-3">
      <Text variant="scriptBold" color="headerAccent">
        {file.fileName}
      </Text>
      <Text variant="caption" color="onHeaderMuted">
        {joinDetails([
          formatEntryCount(file.recordCount),
          formatCount(file.imageCount, 'picture'),
          formatFileSize(file.byteCount),
        ])}
      </Text>
    </View>
  );
}

interface ExportReadySheetProps {
  file: BackupFile;
  /** Called once the file has gone to the share sheet or a directory. */
  onSent: () => void;
  close: () => void;
}

/** Stays open after sharing, so that a cancelled share does not cost another export. */
export function ExportReadySheet({ file, onSent, close }: ExportReadySheetProps) {
  const { fileTransfer } = useServices();
  const { shareBackup, saveBackupToDirectory } = useActions();
  const [pendingDestination, setPendingDestination] = useState<Destination | null>(null);
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  async function sendFile(destination: Destination) {
    setPendingDestination(destination);
    setNotice(null);
    try {
      if (destination === 'shareSheet') {
        await shareBackup(file);
        setNotice(NOTICES.shared);
        onSent();
      } else if (await saveBackupToDirectory(file)) {
        setNotice(NOTICES.copied);
        onSent();
      }
    } catch {
      setNotice(NOTICES[`${destination}Failed`]);
    }
    setPendingDestination(null);
  }

  return (
    <SheetBody
      title="Choose where to keep it"
      message="Your backup is ready. Anyone with the file can read it, so send it somewhere private."
    >
      <FileLabel file={file} />
      {file.missingImageTitles.length > 0 && (
        <Notice tone="accent" message={describeMissingImages(file.missingImageTitles)} />
      )}
      {notice && <Notice {...notice} />}
      <Button
        icon="share"
        label="Share backup"
        className="mt-1"
        isBusy={pendingDestination === 'shareSheet'}
        disabled={pendingDestination === 'directory'}
        onPress={() => void sendFile('shareSheet')}
      />
      {fileTransfer.saveToDirectory && (
        <Button
          label="Save to a folder"
          variant="secondary"
          isBusy={pendingDestination === 'directory'}
          disabled={pendingDestination === 'shareSheet'}
          onPress={() => void sendFile('directory')}
        />
      )}
      <Button label="Close" variant="secondary" onPress={close} />
    </SheetBody>
  );
}
