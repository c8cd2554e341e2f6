import type { FilmStatus } from '@/domain/film';

import type { Tone } from './ui/badge';
import type { IconName } from './ui/icon-names';

export const FILM_STATUS_STYLES: Record<FilmStatus, { icon: IconName; tone: Tone }> = {
  want: { icon: 'want', tone: 'info' },
  watched: { icon: 'watched', tone: 'success' },
  rewatch: { icon: 'rewatch', tone: 'accent' },
};
