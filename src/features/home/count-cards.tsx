import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';

import { countWhere } from '@/domain/collections';
import type { DialogueKind } from '@/domain/dialogue-line';
import type { ReviewStatus } from '@/domain/review';
import { countSourceFilms, countTasksByFilter } from '@/domain/statistics/counts';
import type { TaskFilter } from '@/domain/task';
import { formatCount, formatNumber } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import { useNotebook } from '@/stores/notebook-context';

import { CountCard } from './count-card';
import { useIsSingleColumn } from './count-card-layout';
import { useOpenTab } from './use-open-tab';

function ReviewsCard() {
  const openTab = useOpenTab();
  const reviews = useNotebook((state) => state.reviews);
  const countStatus = (status: ReviewStatus) =>
    countWhere(reviews, (review) => review.status === status);
  const openReviews = (reviewStatus: ReviewStatus | null) =>
    openTab('Writing', { segment: 'reviews', reviewStatus });
  return (
    <CountCard
      title="Reviews"
      icon="review"
      count={reviews.length}
      onPress={() => openReviews(null)}
      links={[
        { label: formatCount(countStatus('draft'), 'draft'), onPress: () => openReviews('draft') },
        {
          label: `${formatNumber(countStatus('finished'))} finished`,
          onPress: () => openReviews('finished'),
        },
      ]}
    />
  );
}

function DialogueCard() {
  const openTab = useOpenTab();
  const lines = useNotebook((state) => state.dialogueLines);
  const originalCount = countWhere(lines, (line) => line.kind === 'original');
  const openLines = (dialogueKind: DialogueKind | null) =>
    openTab('Writing', { segment: 'dialogue', dialogueKind });
  return (
    <CountCard
      title="Dialogue"
      icon="dialogue"
      count={lines.length}
      unit={lines.length === 1 ? 'line' : 'lines'}
      onPress={() => openLines(null)}
      links={[
        { label: `${formatNumber(originalCount)} original`, onPress: () => openLines('original') },
      ]}
    />
  );
}

function MaterialsCard() {
  const openTab = useOpenTab();
  const materials = useNotebook((state) => state.materials);
  const filmCount = useMemo(() => countSourceFilms(materials), [materials]);
  const noun = materials.length === 1 ? 'still' : 'stills and shots';
  const caption = filmCount > 0 ? `from ${formatCount(filmCount, 'film')}` : noun;
  return (
    <CountCard
      title="Materials"
      icon="images"
      count={materials.length}
      onPress={() => openTab('Materials', {})}
      caption={caption}
    />
  );
}

function TasksCard() {
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useNotebook((state) => state.tasks);
  const counts = useMemo(() => countTasksByFilter(tasks, today), [tasks, today]);
  const createLink = (filter: TaskFilter) => ({
    label: `${formatNumber(counts[filter])} ${filter}`,
    isUrgent: filter === 'overdue',
    onPress: () => navigation.navigate('TaskList', { filter }),
  });
  return (
    <CountCard
      title="Tasks"
      icon="task"
      count={counts.open}
      unit="open"
      onPress={createLink('open').onPress}
      links={
        counts.overdue > 0 ? [createLink('done'), createLink('overdue')] : [createLink('done')]
      }
    />
  );
}

export function CountCards() {
  const isSingleColumn = useIsSingleColumn();
  const cards = [
    <ReviewsCard key="reviews" />,
    <DialogueCard key="dialogue" />,
    <MaterialsCard key="materials" />,
    <TasksCard key="tasks" />,
  ];
  const rows = isSingleColumn ? cards.map((card) => [card]) : [cards.slice(0, 2), cards.slice(2)];
  return rows.map((row, rowIndex) => (
    <View key={rowIndex} className="flex-row gap-3">
      {row}
    </View>
  ));
}
