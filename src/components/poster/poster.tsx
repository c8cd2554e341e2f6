import { memo } from 'react';
import { View } from 'react-native';

import type { Film } from '@/domain/film';

import { StoredPicture } from '../stored-picture';
import { PlaceholderPoster, POSTER_HEIGHT_RATIO } from './placeholder-poster';

interface PosterProps {
  film: Pick<Film, 'title' | 'year' | 'posterUri'>;
  width: number;
}

/** The film's poster, or a drawn one when it has none. It is hidden from screen readers. */
export const Poster = memo(function Poster({ film, width }: PosterProps) {
  const placeholder = <PlaceholderPoster title={film.title} year={film.year} width={width} />;
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-badge"
      style={{ width, height: width * POSTER_HEIGHT_RATIO }}
    >
      {film.posterUri === null ? (
        placeholder
      ) : (
        <StoredPicture fileName={film.posterUri} fallback={placeholder} className="flex-1" />
      )}
    </View>
  );
});
