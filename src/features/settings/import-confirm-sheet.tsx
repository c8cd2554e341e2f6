import { View } from 'react-native';

import {
  countRecords,
  RECORD_KINDS,
  type RecordKind,
  sumRecordCounts,
} from '@/backup/backup-format';
import type { BackupSummary } from '@/backup/read-backup';
import type { CloseSheet } from '@/components/overlay/overlay-store';
import { SheetBody } from '@/components/overlay/sheet-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatDate, toLocalDate } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/text';
import { countStoredImages } from '@/stores/image-files';
import { useNotebook } from '@/stores/notebook-context';

const KIND_LABELS: Record<RecordKind, string> = {
  films: 'Films',
  categories: 'Categories',
  materials: 'Materials',
  reviews: 'Reviews',
  projects: 'Projects',
  tasks: 'Tasks',
  dialogueLines: 'Dialogue lines',
};

const COUNT_COLUMN_CLASS_NAME = 'w-[27%] text-right';

interface CountRow {
  label: string;
  currentCount: number;
  incomingCount: number;
}

function CountTable({ rows }: { rows: readonly CountRow[] }) {
  return (
    <View className="rounded-control border border-border bg-background px-3.5 py-2">
      <View aria-hidden className="mb-1 flex-row justify-end border-b border-border pb-1.5 pt-0.5">
        <Text variant="overline" color="textMuted" className={COUNT_COLUMN_CLASS_NAME}>
          Now
        </Text>
        <Text variant="overline" color="accent" className={COUNT_COLUMN_CLASS_NAME}>
          Backup
        </Text>
      </View>
      {rows.map(({ label, currentCount, incomingCount }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${currentCount} now, ${incomingCount} in the backup`}
          className="flex-row items-center py-0.5"
        >
          <Text className="flex-1">{label}</Text>
          <Text color="textMuted" className={COUNT_COLUMN_CLASS_NAME}>
            {formatNumber(currentCount)}
          </Text>
          <Text variant="bodyStrong" className={COUNT_COLUMN_CLASS_NAME}>
            {formatNumber(incomingCount)}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface ImportConfirmSheetProps {
  summary: BackupSummary;
  close: CloseSheet<boolean>;
}

export function ImportConfirmSheet({ summary, close }: ImportConfirmSheetProps) {
  const { exportedAt, recordCounts, imageCount, missingImageCount } = summary;
  const notebook = useNotebook((state) => state);
  const currentCounts = countRecords(notebook);
  const rows: CountRow[] = [
    ...RECORD_KINDS.map((kind) => ({
      label: KIND_LABELS[kind],
      currentCount: currentCounts[kind],
      incomingCount: recordCounts[kind],
    })),
    { label: 'Pictures', currentCount: countStoredImages(notebook), incomingCount: imageCount },
  ];
  const isReplacing = sumRecordCounts(currentCounts) > 0;
  const backupName = exportedAt
    ? `The backup from ${formatDate(toLocalDate(exportedAt))}`
    : 'This backup';
  return (
    <SheetBody
      title={isReplacing ? 'Replace your notebook?' : 'Import this backup?'}
      message={
        isReplacing
          ? `${backupName} replaces everything that is here now. This can’t be undone.`
          : `${backupName} is ready to import.`
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            label="Cancel"
            variant="secondary"
            className="flex-1"
            onPress={() => close(false)}
          />
          <Button
            label={isReplacing ? 'Replace' : 'Import'}
            variant={isReplacing ? 'danger' : 'primary'}
            className="flex-1"
            onPress={() => close(true)}
          />
        </View>
      }
    >
      {missingImageCount > 0 && (
        <Notice
          tone="accent"
          message={`${formatCount(missingImageCount, 'picture was', 'pictures were')} already missing when this backup was made.`}
        />
      )}
      <CountTable rows={rows} />
    </SheetBody>
  );
}
