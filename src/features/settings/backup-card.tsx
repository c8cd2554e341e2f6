import { View } from 'react-native';

import { countRecords, sumRecordCounts } from '@/backup/backup-format';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatLastEdited } from '@/domain/dates';
import { listImageFileNames } from '@/domain/notebook';
import { formatCount, formatNumber } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

function CountFigure({ count, noun }: { count: number; noun: string }) {
  const label = count === 1 ? noun : `${noun}s`;
  return (
    <View
      accessible
      role="group"
      aria-label={formatCount(count, noun)}
      className="flex-row items-baseline gap-1.5"
    >
      <Text variant="figure" color="accent">
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

interface BackupCardProps {
  onExport: () => void;
  onImport: () => void;
}

export function BackupCard({ onExport, onImport }: BackupCardProps) {
  const recordCount = useNotebook((state) => sumRecordCounts(countRecords(state)));
  const imageCount = useNotebook((state) => listImageFileNames(state).length);
  const lastExportAt = useNotebook((state) => state.settings.lastExportAt);
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          Backup
        </Text>
        <Text variant="overline" color="textMuted">
          {lastExportAt ? `Last export ${formatLastEdited(lastExportAt)}` : 'Not exported yet'}
        </Text>
      </View>
      <View className="gap-1">
        <View className="flex-row flex-wrap gap-x-5">
          <CountFigure count={recordCount} noun="record" />
          <CountFigure count={imageCount} noun="picture" />
        </View>
        <Text color="textMuted">
          {recordCount === 0
            ? 'Moving from another phone? Import the file that you exported there.'
            : 'One file holds it all. Keep it somewhere safe, or import it on a new phone.'}
        </Text>
      </View>
      <View className="mt-1 gap-2">
        <Button icon="export" label="Export all data" onPress={onExport} />
        <Button icon="import" label="Import a backup" variant="secondary" onPress={onImport} />
      </View>
    </Card>
  );
}
