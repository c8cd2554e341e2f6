import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';

import { getPosterMotif, getPosterPalette } from '@/components/poster/placeholder-poster';
import { Poster } from '@/components/poster/poster';
import { StoredPicture } from '@/components/stored-picture';
import { Perforations } from '@/components/ui/perforations';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useColors } from '@/components/ui/theme-scope';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW } from '@/constants/tokens';
import { formatDate } from '@/domain/dates';
import type { Film } from '@/domain/film';
import { joinDetails } from '@/domain/text';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';

import { describeRating, Rating } from './rating';

const BACKDROP_HEIGHT = 220;
const POSTER_TOP = 112;
const POSTER_BLUR_RADIUS = 40;
/** Longer titles take the next smaller type size. */
const LARGE_TITLE_MAX_LENGTH = 20;
const MEDIUM_TITLE_MAX_LENGTH = 48;

function getTitleVariant(title: string, isSmallScreen: boolean) {
  if (title.length <= LARGE_TITLE_MAX_LENGTH) return isSmallScreen ? 'headline' : 'title';
  if (title.length <= MEDIUM_TITLE_MAX_LENGTH) return isSmallScreen ? 'heading' : 'headline';
  return isSmallScreen ? 'subheading' : 'heading';
}

interface FilmHeroProps {
  film: Film;
  /** The film's newest still. Without one, the backdrop takes the poster's colour. */
  backdropFileName: string | undefined;
  onRate: () => void;
}

function Backdrop({ film, backdropFileName }: Omit<FilmHeroProps, 'onRate'>) {
  const { header } = useColors();
  const height = useSafeAreaInsets().top + BACKDROP_HEIGHT;
  const palette = getPosterPalette(film.title);
  const fileName = backdropFileName ?? film.posterUri;
  return (
    <View className="absolute inset-x-0 top-0" style={{ height, backgroundColor: palette.ground }}>
      {fileName === null ? (
        <View aria-hidden className="flex-1 opacity-40">
          <Svg
            width="100%"
            height={height}
            viewBox="0 0 100 78"
            preserveAspectRatio="xMidYMid slice"
          >
            {getPosterMotif(film.title)(palette)}
          </Svg>
        </View>
      ) : (
        <StoredPicture
          fileName={fileName}
          blurRadius={backdropFileName === undefined ? POSTER_BLUR_RADIUS : 0}
          fallback={null}
          className="flex-1 bg-transparent"
        />
      )}
      {/* Hex alpha suffixes: dark under the buttons, clear in the middle, opaque under the title. */}
      <LinearGradient
        colors={[`${header}B3`, `${header}26`, `${header}C4`, header]}
        locations={[0, 0.42, 0.74, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function FilmHero({ film, backdropFileName, onRate }: FilmHeroProps) {
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const overline = joinDetails([film.year, film.genre]);
  return (
    <View className="bg-header">
      <Backdrop film={film} backdropFileName={backdropFileName} />
      <View
        className="flex-row items-end gap-4 px-4 pb-2"
        style={{ paddingTop: insets.top + POSTER_TOP }}
      >
        <View className="rounded-badge" style={{ boxShadow: FLOATING_SHADOW }}>
          <Poster film={film} width={isSmallScreen ? 84 : 100} />
        </View>
        <View className="flex-1 gap-0.5 pt-8">
          {overline !== '' && (
            <Text variant="overline" color="headerAccent">
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            variant={getTitleVariant(film.title, isSmallScreen)}
            color="onHeader"
          >
            {film.title}
          </Text>
          {film.director !== null && <Text color="onHeaderMuted">{film.director}</Text>}
          {film.status !== 'want' && (
            <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2.5">
              {film.rating === null ? (
                <TextButton
                  label="Rate"
                  icon="star"
                  color="headerAccent"
                  className="-my-2.5"
                  onPress={onRate}
                />
              ) : (
                <Touchable
                  aria-label={`${describeRating(film.rating)}. Change rating`}
                  className="-my-2.5 min-h-11 min-w-11 justify-center"
                  onPress={onRate}
                >
                  <Rating rating={film.rating} variant="heading" color="headerAccent" />
                </Touchable>
              )}
              {film.watchedOn !== null && (
                <Text variant="caption" color="onHeaderMuted">
                  Watched {formatDate(film.watchedOn)}
                </Text>
              )}
            </View>
          )}
        </View>
      </View>
      <Perforations />
    </View>
  );
}
