import { View } from 'react-native';
import Svg from 'react-native-svg';

import { POSTER_PALETTES, type PosterPalette } from '@/constants/poster-palettes';
import type { Film } from '@/domain/film';
import { pickByHash } from '@/lib/pick-by-hash';

import { POSTER_MOTIFS, type PosterMotif } from './poster-motifs';
import { Text } from '../ui/text';

export const POSTER_HEIGHT_RATIO = 1.5;
/** Narrower posters show the motif alone, because their lettering would be illegible. */
const MIN_LETTERED_WIDTH = 48;

export function getPosterPalette(title: string): PosterPalette {
  return pickByHash(title, POSTER_PALETTES);
}

export function getPosterMotif(title: string): PosterMotif {
  return pickByHash(title, POSTER_MOTIFS);
}

/** Returns a font size, as a fraction of the poster's width, at which no word of `title` breaks. */
function getTitleScale(title: string): number {
  const longestWordLength = Math.max(...title.split(/\s+/).map((word) => word.length));
  const scaleForLength = title.length <= 16 ? 0.17 : 0.135;
  return Math.max(0.105, Math.min(scaleForLength, 1.42 / longestWordLength));
}

interface PlaceholderPosterProps extends Pick<Film, 'title' | 'year'> {
  width: number;
  palette?: PosterPalette;
  motif?: PosterMotif;
}

/** A poster drawn from `title` and `year`. The same title always gets the same colours and motif. */
export function PlaceholderPoster({
  title,
  year,
  width,
  palette = getPosterPalette(title),
  motif = getPosterMotif(title),
}: PlaceholderPosterProps) {
  const isLettered = width >= MIN_LETTERED_WIDTH;
  const fontSize = width * getTitleScale(title);
  return (
    <View
      style={{ width, height: width * POSTER_HEIGHT_RATIO, backgroundColor: palette.ground }}
      className="justify-center"
    >
      <Svg width={width} height={width * 0.78} viewBox="0 0 100 78">
        {motif(palette)}
      </Svg>
      {isLettered && (
        <View className="flex-1 items-center justify-center" style={{ padding: width * 0.04 }}>
          <Text
            variant="subheading"
            allowFontScaling={false}
            numberOfLines={3}
            className="max-w-full text-center"
            style={{ color: palette.ink, fontSize, lineHeight: fontSize * 1.14 }}
          >
            {title}
          </Text>
          {year !== null && title.length <= 24 && (
            <Text
              variant="overline"
              allowFontScaling={false}
              style={{
                color: palette.ink,
                fontSize: width * 0.1,
                lineHeight: width * 0.16,
                letterSpacing: width * 0.01,
              }}
            >
              {year}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
