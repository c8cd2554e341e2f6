import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { ReviewCard } from '@/components/review-card';
import { EmptyState, NoMatchesState } from '@/components/ui/empty-state';
import { FilterChips } from '@/components/ui/filter-chips';
import { List } from '@/components/ui/list';
import { CARD_GAP, SCREEN_MARGIN } from '@/constants/tokens';
import { formatCount, joinDetails } from '@/domain/text';

import { useReviewList } from './use-review-list';
import { useReviewMenu } from './use-review-menu';
import { WritingHeader, type WritingPaneProps } from '../writing/writing-header';

/** Below this window width, at the default text size, the overline would truncate the word total. */
const WORD_TOTAL_MIN_WIDTH = 360;

export function ReviewsPane({ filter, updateFilter }: WritingPaneProps) {
  const navigation = useNavigation();
  const createMenu = useReviewMenu();
  const { reviewStatus, query } = filter;
  const { visibleReviews, statusOptions, getFilm, reviewCount, wordCount } = useReviewList(
    reviewStatus,
    query,
  );
  const { width, fontScale } = useWindowDimensions();
  const showsWordTotal = wordCount > 0 && width / fontScale >= WORD_TOTAL_MIN_WIDTH;
  const openNewReview = () => navigation.navigate('ReviewWriter');

  return (
    <>
      <WritingHeader
        filter={filter}
        updateFilter={updateFilter}
        overline={joinDetails([
          formatCount(reviewCount, 'review'),
          showsWordTotal && formatCount(wordCount, 'word'),
        ])}
        searchLabel="Search by title, film or tag"
        addLabel="New review"
        onAdd={openNewReview}
      />
      {reviewCount === 0 ? (
        <EmptyState
          icon="review"
          title="No reviews yet"
          message="Write about a film while it’s fresh: how the story is built, what the colour is doing."
          action={{ label: 'Write a review', onPress: openNewReview }}
        />
      ) : (
        <>
          <FilterChips
            label="Status"
            options={statusOptions}
            value={reviewStatus}
            onChange={(value) => updateFilter({ reviewStatus: value })}
          />
          {visibleReviews.length === 0 ? (
            <NoMatchesState
              title="No reviews match"
              onClear={() => updateFilter({ reviewStatus: null, query: '' })}
            />
          ) : (
            <List
              data={visibleReviews}
              scrollResetKey={`${reviewStatus}:${query}`}
              contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 }}
              renderItem={({ item }) => (
                <View style={{ paddingBottom: CARD_GAP }}>
                  <ReviewCard review={item} film={getFilm(item)} createMenu={createMenu} />
                </View>
              )}
            />
          )}
        </>
      )}
    </>
  );
}
