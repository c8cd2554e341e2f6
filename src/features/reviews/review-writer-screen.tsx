import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ThemeScope } from '@/components/ui/theme-scope';
import type { StackScreenProps } from '@/navigation/routes';

import { ReviewWriter } from './review-writer';
import { useReviewDraft } from './use-review-draft';
import { WriterBar } from './writer-header';

function PageSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Opening the review" className="gap-3.5 p-6">
      <Skeleton className="h-3 w-32" />
      <Skeleton className="mb-3 h-8 w-3/4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
    </View>
  );
}

export function ReviewWriterScreen({ route: { params } }: StackScreenProps<'ReviewWriter'>) {
  const { draft, hasFailed, retry } = useReviewDraft(params?.reviewId, params?.filmId);
  return (
    <ThemeScope scheme="light">
      <Screen statusBar={{ hidden: true, style: 'dark' }} className="bg-surface">
        {draft ? <ReviewWriter draft={draft} /> : <WriterBar />}
        {!draft && !hasFailed && <PageSkeleton />}
        {hasFailed && (
          <EmptyState
            icon="alert"
            title="Couldn’t open this review"
            message="Nothing in it has been changed."
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
      </Screen>
    </ThemeScope>
  );
}
