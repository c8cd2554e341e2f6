import { memo, useState } from 'react';
import { View } from 'react-native';

import { DialogueLineCard } from '@/components/dialogue-line-card';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { listRewrites } from '@/domain/dialogue-links';
import { formatCount } from '@/domain/text';
import { useNotebook } from '@/stores/notebook-context';

/** The editor does not recycle rows, so it mounts the rewrites a page at a time. */
const PAGE_SIZE = 5;

/** The direct rewrites of `lineId`. It renders nothing when there are none. */
export const RewritesSection = memo(function RewritesSection({ lineId }: { lineId: string }) {
  const rewrites = useNotebook((state) => listRewrites(state.dialogueLines, lineId));
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (rewrites.length === 0) return null;

  return (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {formatCount(rewrites.length, 'rewrite')}
      </Text>
      {rewrites.slice(0, visibleCount).map((rewrite) => (
        <DialogueLineCard key={rewrite.id} line={rewrite} isParentHidden />
      ))}
      {rewrites.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </View>
  );
});
