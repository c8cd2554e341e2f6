import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { BackButton } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { REVIEW_STATUS_LABELS, REVIEW_STATUSES } from '@/domain/review';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { ReviewDraft, ReviewDraftState } from './review-draft';
import { useWriterMenu } from './use-writer-menu';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Your text is still here.';
const INDICATOR_LABELS = {
  failed: 'Not saved',
  saving: 'Saving…',
  invalidTitle: 'Title not saved',
  saved: 'Saved',
  blank: '',
};

function getIndicatorStatus({
  saveStatus,
  titleError,
  reviewId,
}: ReviewDraftState): keyof typeof INDICATOR_LABELS {
  if (saveStatus === 'failed' || saveStatus === 'saving') return saveStatus;
  if (titleError) return 'invalidTitle';
  return reviewId === null ? 'blank' : 'saved';
}

function SaveIndicator({ draft }: { draft: ReviewDraft }) {
  const status = useStore(draft.store, getIndicatorStatus);
  const isProblem = status === 'failed' || status === 'invalidTitle';
  return (
    <View className="flex-1 flex-row items-center gap-1 pr-1">
      {status === 'saved' && <Icon name="check" size={15} color="textMuted" />}
      <Text
        variant="caption"
        color={isProblem ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {INDICATOR_LABELS[status]}
      </Text>
    </View>
  );
}

function SaveFailureBanner({ draft }: { draft: ReviewDraft }) {
  const hasFailed = useStore(draft.store, (state) => state.saveStatus === 'failed');
  useAnnouncement(hasFailed ? SAVE_FAILURE_MESSAGE : undefined);
  if (!hasFailed) return null;
  return (
    <View className="mx-4 mb-1 mt-1 flex-row items-center gap-2 rounded-control bg-dangerTint pl-3">
      <Icon name="alert" size={18} color="danger" />
      <Text role="alert" variant="caption" className="flex-1 py-2">
        {SAVE_FAILURE_MESSAGE}
      </Text>
      <TextButton
        label="Retry"
        color="danger"
        className="px-3"
        onPress={() => void draft.flush()}
      />
    </View>
  );
}

/** The writer's top row: a Back button, then `children`. */
export function WriterBar({ children }: { children?: ReactNode }) {
  return (
    <View
      className="flex-row items-center px-1.5 pb-1"
      style={{ paddingTop: useSafeAreaInsets().top + 4 }}
    >
      <BackButton color="textMuted" />
      {children}
    </View>
  );
}

export function WriterHeader({ draft }: { draft: ReviewDraft }) {
  const status = useStore(draft.store, (state) => state.status);
  const openMenu = useWriterMenu(draft);
  return (
    <>
      <WriterBar>
        <SaveIndicator draft={draft} />
        <SegmentedControl
          label="Status"
          values={REVIEW_STATUSES}
          valueLabels={REVIEW_STATUS_LABELS}
          value={status}
          onChange={(value) => draft.setDetails({ status: value })}
          className="mr-1 w-[45%] max-w-48"
        />
        <IconButton icon="more" label="Review options" color="textMuted" onPress={openMenu} />
      </WriterBar>
      <SaveFailureBanner draft={draft} />
    </>
  );
}
