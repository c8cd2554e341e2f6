import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DRAW_DISTANCE } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { findBlockIndex, type MarkdownBlock, splitMarkdownBlocks } from '@/domain/markdown-blocks';
import { normalizeReviewTitle, UNTITLED_REVIEW_TITLE } from '@/domain/review';
import { formatTags } from '@/domain/tags';

import { MarkdownText } from './markdown-text';
import type { ReviewDraft } from './review-draft';
import { useFilmLabel } from './use-film-label';
import { PAGE_MARGIN } from './writer-layout';

interface ReviewPreviewProps {
  draft: ReviewDraft;
  /** The preview opens at the block that holds this index of the body. */
  cursorIndex: number;
}

/** The review as its reader sees it. Only the blocks on screen are parsed and mounted. */
export function ReviewPreview({ draft, cursorIndex }: ReviewPreviewProps) {
  const { title, filmId, body, tags } = useStore(draft.store);
  const filmLabel = useFilmLabel(filmId);
  const blocks = useMemo(() => splitMarkdownBlocks(body), [body]);
  const cursorBlockIndex = findBlockIndex(body, blocks, cursorIndex);

  // The spacing is above a block, so that the opening block starts below the page's top fade.
  const renderBlock = useCallback(
    ({ item, index }: ListRenderItemInfo<MarkdownBlock>) => (
      <View className={blocks[index - 1]?.isContinued ? 'pt-0' : 'pt-4'}>
        <MarkdownText source={item.source} />
      </View>
    ),
    [blocks],
  );

  return (
    <View role="region" aria-label="Review preview" className="absolute inset-0 bg-surface">
      {/* Not `List`, which starts at the top and does not anchor rows while it measures earlier ones. */}
      <FlashList
        data={blocks}
        keyExtractor={(block) => block.id}
        // The first block is shown with the title above it.
        initialScrollIndex={cursorBlockIndex > 0 ? cursorBlockIndex : undefined}
        renderItem={renderBlock}
        // The list holds no control, so a hardware keyboard needs the list itself to take focus.
        tabIndex={0}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: 48 }}
        ListHeaderComponent={
          <View className="gap-3.5 pt-3.5">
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
          <Text variant="proseItalic" color="textMuted" className="pt-4">
            Nothing to preview yet.
          </Text>
        }
        ListFooterComponent={
          <Text variant="caption" color="textMuted" className="pt-6">
            {formatTags(tags)}
          </Text>
        }
      />
    </View>
  );
}
