import { View } from 'react-native';

import { Poster } from '@/components/poster/poster';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { OptionRow } from '@/components/ui/option-row';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { formatCount, joinDetails } from '@/domain/text';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { FilmLookupController } from './use-film-lookup';
import type { SearchState } from './use-lookup-search';

const MAX_RESULT_COUNT = 8;

interface LookupProps {
  lookup: FilmLookupController;
}

export function LookupButton({ lookup: { disabledHint, startSearch } }: LookupProps) {
  return (
    <>
      <Button
        label="Look up"
        icon="search"
        variant="secondary"
        className="min-h-11"
        disabled={disabledHint !== null}
        onPress={() => void startSearch()}
      />
      {disabledHint !== null && (
        <Text variant="caption" color="textMuted">
          {disabledHint}
        </Text>
      )}
    </>
  );
}

function describeSearch(state: SearchState): { heading: string; message?: string } {
  switch (state.status) {
    case 'answered':
      return state.results.length > 0
        ? {
            heading: formatCount(
              Math.min(state.results.length, MAX_RESULT_COUNT),
              'match',
              'matches',
            ),
          }
        : { heading: 'No matches', message: 'Check the title, or enter details by hand.' };
    case 'failed':
      return {
        heading: 'Lookup failed',
        message: 'Nothing was changed. Try again, or enter details by hand.',
      };
    case 'timedOut':
      return { heading: 'Lookup took too long', message: 'Try again, or enter details by hand.' };
    default:
      return { heading: 'Searching…' };
  }
}

function ResultSkeleton() {
  return (
    <View className="flex-row items-center gap-3.5 py-1.5">
      <Skeleton className="h-12 w-8 rounded-badge" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  );
}

/** The search's state, shown inside the form so that the form stays editable meanwhile. */
export function LookupResults({ lookup }: LookupProps) {
  return lookup.searchState.status === 'idle' ? null : <SearchCard lookup={lookup} />;
}

function SearchCard({ lookup }: LookupProps) {
  const { searchState, disabledHint, applyResult, dismissSearch, startSearch } = lookup;
  const { heading, message } = describeSearch(searchState);
  const hasFailed = searchState.status === 'failed' || searchState.status === 'timedOut';
  useAnnouncement(message ? `${heading}. ${message}` : heading);

  return (
    <Card className="pb-2 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text
          role="status"
          variant="overline"
          color={hasFailed ? 'danger' : 'accent'}
          className="flex-1"
        >
          {heading}
        </Text>
        <IconButton
          icon="close"
          label="Close lookup"
          size={18}
          color="textMuted"
          onPress={dismissSearch}
        />
      </View>
      {message ? (
        <Text color="textMuted" className="-mt-1 pb-2">
          {message}
        </Text>
      ) : null}
      {hasFailed && disabledHint === null && (
        <TextButton
          label="Try again"
          className="-mt-2 self-start"
          onPress={() => void startSearch()}
        />
      )}
      {searchState.status === 'searching' && [0, 1].map((index) => <ResultSkeleton key={index} />)}
      {searchState.status === 'answered' &&
        searchState.results
          .slice(0, MAX_RESULT_COUNT)
          .map((result) => (
            <OptionRow
              key={result.externalId}
              label={result.title}
              detail={joinDetails([result.year, result.director])}
              leading={
                <Poster film={{ title: result.title, year: null, posterUri: null }} width={32} />
              }
              onPress={() => applyResult(result)}
            />
          ))}
    </Card>
  );
}
