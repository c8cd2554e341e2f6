import { useCallback, useMemo } from 'react';

import type { FilterOption } from '@/components/ui/filter-chips';
import { countWhere, findById } from '@/domain/collections';
import {
  REVIEW_STATUS_LABELS,
  REVIEW_STATUSES,
  type ReviewStatus,
  type ReviewSummary,
} from '@/domain/review';
import { formatTags } from '@/domain/tags';
import { useSearch } from '@/hooks/use-search';
import { useNotebook } from '@/stores/notebook-context';

/** Returns the reviews that match `status` and `query`. Chip counts follow `query`; totals do not. */
export function useReviewList(status: ReviewStatus | null, query: string) {
  const reviews = useNotebook((state) => state.reviews);
  const films = useNotebook((state) => state.films);

  const getFilm = useCallback(({ filmId }: ReviewSummary) => findById(films, filmId), [films]);
  const getSearchText = useCallback(
    (review: ReviewSummary) =>
      [review.title, getFilm(review)?.title, formatTags(review.tags)].join(' '),
    [getFilm],
  );
  const matches = useSearch(reviews, getSearchText, query);

  const visibleReviews = useMemo(
    () => (status === null ? matches : matches.filter((review) => review.status === status)),
    [matches, status],
  );

  const statusOptions: FilterOption<ReviewStatus | null>[] = [
    { value: null, label: 'All', count: matches.length },
    ...REVIEW_STATUSES.map((value) => ({
      value,
      label: REVIEW_STATUS_LABELS[value],
      count: countWhere(matches, (review) => review.status === value),
    })),
  ];

  return {
    visibleReviews,
    statusOptions,
    getFilm,
    reviewCount: reviews.length,
    wordCount: reviews.reduce((total, review) => total + review.wordCount, 0),
  };
}
