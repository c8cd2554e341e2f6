import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { type MarkdownBlock, splitMarkdownBlocks } from '@/domain/markdown-blocks';
import { normalizeReviewTitle, UNTITLED_REVIEW_TITLE } from '@/domain/review';
import { formatTags } from '@/domain/tags';

import { MarkdownText } from './markdown-text';
import type { ReviewDraft } from './review-draft';
import { useFilmLabel } from './use-film-label';
import { PAGE_MARGIN } from './writer-layout';

function renderBlock({ item }: { item: MarkdownBlock }) {
  return (
    <View className={item.isContinued ? 'pb-0' : 'pb-4'}>
      <MarkdownText source={item.source} />
    </View>
  );
}

/** The review as its reader sees it. Only the blocks on screen are parsed and mounted. */
export function ReviewPreview({ draft }: { draft: ReviewDraft }) {
  const { title, filmId, body, tags } = useStore(draft.store);
  const filmLabel = useFilmLabel(filmId);
  const blocks = useMemo(() => splitMarkdownBlocks(body), [body]);
  return (
    <View className="absolute inset-0 bg-surface">
      <List
        data={blocks}
        renderItem={renderBlock}
        // The list holds no control, so a hardware keyboard needs the list itself to take focus.
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 48 }}
        ListHeaderComponent={
          <View className="gap-3.5 pb-4 pt-3.5">
            {filmLabel !== null && (
              <Text variant="overline" color="accent">
                {filmLabel}
              </Text>
            )}
            <Text role="heading" variant="title" className="min-h-11">
              {normalizeReviewTitle(title) || UNTITLED_REVIEW_TITLE}
            </Text>
          </View>
        }
        ListEmptyComponent={
          <Text variant="proseItalic" color="textMuted">
            Nothing to preview yet.
          </Text>
        }
        ListFooterComponent={
          <Text variant="caption" color="textMuted" className="pt-2">
            {formatTags(tags)}
          </Text>
        }
      />
    </View>
  );
}
