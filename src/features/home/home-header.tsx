import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { View } from 'react-native';

import { FILM_STATUS_STYLES } from '@/components/film-status';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Perforations } from '@/components/ui/perforations';
import { HeaderTitle } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TextVariant } from '@/constants/tokens';
import { FILM_STATUS_LABELS, FILM_STATUSES } from '@/domain/film';
import { countFilmsByStatus } from '@/domain/statistics/counts';
import { formatCount, formatNumber } from '@/domain/text';
import { useToday } from '@/hooks/use-today';
import { useNotebook } from '@/stores/notebook-context';

import { useOpenTab } from './use-open-tab';

/** Returns the largest variant in which `count` fits a third of a 320 pt screen. */
function getCountVariant(count: number): TextVariant {
  if (count < 1_000) return 'figure';
  return count < 10_000 ? 'headline' : 'heading';
}

/** The title, and the film counts as three frames of a film strip. */
export function HomeHeader() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const today = useToday();
  const films = useNotebook((state) => state.films);
  const counts = useMemo(() => countFilmsByStatus(films), [films]);
  const countVariant = getCountVariant(Math.max(...Object.values(counts)));

  return (
    <View className="bg-header">
      <View className="pb-1 pl-4 pr-2 pt-2">
        <HeaderTitle
          overline={dayjs(today).format('dddd D MMMM')}
          title="Movie Notes"
          actions={
            <IconButton
              icon="settings"
              label="Settings"
              color="onHeader"
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      </View>
      <Perforations />
      <View className="flex-row gap-1.5 px-4">
        {FILM_STATUSES.map((status) => (
          <Touchable
            key={status}
            aria-label={`${FILM_STATUS_LABELS[status]}: ${formatCount(counts[status], 'film')}`}
            haptic="selection"
            className="min-h-20 flex-1 justify-center rounded-badge bg-headerRaised py-2 pl-3"
            onPress={() => openTab('Collection', { status })}
          >
            <Text variant={countVariant} color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(counts[status])}
            </Text>
            <View className="flex-row items-center gap-1">
              <Icon name={FILM_STATUS_STYLES[status].icon} size={14} color="onHeaderMuted" />
              <Text
                variant="caption"
                color="onHeaderMuted"
                numberOfLines={1}
                adjustsFontSizeToFit
                className="shrink"
              >
                {FILM_STATUS_LABELS[status]}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Perforations />
    </View>
  );
}
