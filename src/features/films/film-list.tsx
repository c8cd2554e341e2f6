import { useState } from 'react';

import { List } from '@/components/ui/list';
import type { Film } from '@/domain/film';

import { SwipeableFilmRow } from './swipeable-film-row';

interface FilmListProps {
  films: readonly Film[];
  scrollResetKey: string;
}

/** At most one row is swiped open, and scrolling closes it. */
export function FilmList({ films, scrollResetKey }: FilmListProps) {
  const [swipedFilmId, setSwipedFilmId] = useState<string | null>(null);
  return (
    <List
      data={films}
      scrollResetKey={scrollResetKey}
      onScrollBeginDrag={() => setSwipedFilmId(null)}
      renderItem={({ item }) => (
        <SwipeableFilmRow
          film={item}
          isSwiped={item.id === swipedFilmId}
          setSwipedFilmId={setSwipedFilmId}
        />
      )}
    />
  );
}
