import { useCallback, useRef } from 'react';

import { List } from '@/components/ui/list';
import type { Film } from '@/domain/film';

import { SwipeableFilmRow } from './swipeable-film-row';

interface FilmListProps {
  films: readonly Film[];
  scrollResetKey: string;
}

/** At most one row is swiped open, and scrolling closes it. */
export function FilmList({ films, scrollResetKey }: FilmListProps) {
  const closeSwipedRowRef = useRef<(() => void) | null>(null);
  const handleSwipeStart = useCallback((closeRow: () => void) => {
    if (closeSwipedRowRef.current !== closeRow) closeSwipedRowRef.current?.();
    closeSwipedRowRef.current = closeRow;
  }, []);

  return (
    <List
      data={films}
      scrollResetKey={scrollResetKey}
      onScrollBeginDrag={() => closeSwipedRowRef.current?.()}
      renderItem={({ item }) => <SwipeableFilmRow film={item} onSwipeStart={handleSwipeStart} />}
    />
  );
}
