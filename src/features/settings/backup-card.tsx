import { View } from 'react-native';

import { countRecords, sumRecordCounts } from '@/backup/backup-format';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatLastEdited } from '@/domain/dates';
import { formatCount, formatNumber } from '@/domain/text';
import { countStoredImages } from '@/stores/image-files';
import { useNotebook } from '@/stores/notebook-context';

interface CountFigureProps {
  count: number;
  singular: string;
  plural: string;
}

function CountFigure({ count, singular, plural }: CountFigureProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={formatCount(count, singular, plural)}
      className="flex-row items-baseline gap-1.5"
    >
      <Text variant="figure" color="accent">
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textMuted">
        {count === 1 ? singular : plural}
      </Text>
    </View>
  );
}

function getAdvice(isEmpty: boolean, hasExported: boolean): string {
  if (isEmpty) return 'Moving from another phone? Import the file that you exported there.';
  // A cancelled share is indistinguishable from a completed one.
  if (hasExported)
    return 'Movie Notes can’t tell whether the file arrived. Check that you have it somewhere safe.';
  return 'One file holds it all. Keep it somewhere safe, or import it on a new phone.';
}

interface BackupCardProps {
  onExport: () => void;
  onImport: () => void;
}

export function BackupCard({ onExport, onImport }: BackupCardProps) {
  const recordCount = useNotebook((state) => sumRecordCounts(countRecords(state)));
  const imageCount = useNotebook(countStoredImages);
  const lastExportAt = useNotebook((state) => state.settings.lastExportAt);
  const isEmpty = recordCount === 0;
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          Backup
        </Text>
        <Text variant="overline" color="textMuted">
          {lastExportAt ? `Last prepared ${formatLastEdited(lastExportAt)}` : 'Not exported yet'}
        </Text>
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-x-5">
          <CountFigure count={recordCount} singular="entry" plural="entries" />
          <CountFigure count={imageCount} singular="picture" plural="pictures" />
        </View>
        <Text color="textMuted">{getAdvice(isEmpty, lastExportAt !== null)}</Text>
      </View>
      <View className="mt-1 gap-2">
        {isEmpty && <Button icon="import" label="Import a backup" onPress={onImport} />}
        <Button
          icon="export"
          label="Export all data"
          variant={isEmpty ? 'secondary' : 'primary'}
          onPress={onExport}
        />
        {!isEmpty && (
          <Button icon="import" label="Import a backup" variant="secondary" onPress={onImport} />
        )}
      </View>
    </Card>
  );
}
