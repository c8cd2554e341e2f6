import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { FILM_STATUS_STYLES } from '@/components/film-status';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-names';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SOLID_COLORS } from '@/constants/tokens';
import { type Film, FILM_STATUS_LABELS, FILM_STATUSES } from '@/domain/film';
import { useLongPressMenu } from '@/hooks/use-long-press-menu';

import { describeFilmRow, FilmRowContent } from './film-row-content';
import { useFilmCommands } from './use-film-commands';

const ACTION_WIDTH = 72;

interface RowAction {
  label: string;
  shortLabel: string;
  icon: IconName;
  color: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** The same actions serve the swipe, the long-press menu and screen readers. */
function useRowActions(film: Film): RowAction[] {
  const { changeStatus, deleteFilm } = useFilmCommands();
  return [
    ...FILM_STATUSES.filter((status) => status !== film.status).map((status) => ({
      label: `Move to ${FILM_STATUS_LABELS[status]}`,
      shortLabel: FILM_STATUS_LABELS[status],
      icon: FILM_STATUS_STYLES[status].icon,
      color: SOLID_COLORS[FILM_STATUS_STYLES[status].tone],
      onPress: () => void changeStatus(film, status),
    })),
    {
      label: 'Delete',
      shortLabel: 'Delete',
      icon: 'delete',
      color: SOLID_COLORS.danger,
      isDestructive: true,
      onPress: () => void deleteFilm(film),
    },
  ];
}

function SwipeAction({ label, shortLabel, icon, color, onPress }: RowAction) {
  return (
    <Touchable
      aria-label={label}
      haptic="impact"
      className="flex-1 items-center justify-center gap-1"
      style={{ backgroundColor: color }}
      onPress={onPress}
    >
      <Icon name={icon} size={20} color="onHeader" />
      <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
        {shortLabel}
      </Text>
    </Touchable>
  );
}

interface SwipeableFilmRowProps {
  film: Film;
  /** Receives the function that closes this row. Must be stable. */
  onSwipeStart: (closeRow: () => void) => void;
}

export const SwipeableFilmRow = memo(function SwipeableFilmRow({
  film,
  onSwipeStart,
}: SwipeableFilmRowProps) {
  const navigation = useNavigation();
  const actions = useRowActions(film);
  const menuProps = useLongPressMenu({ title: film.title, items: actions });
  const swipeableRef = useRef<SwipeableMethods>(null);

  const [isSwiped, setIsSwiped] = useState(false);

  // Stable callbacks spare the swipeable from rebuilding its gestures each time it is recycled.
  const closeRow = useCallback(() => setIsSwiped(false), []);
  const openRow = useCallback(() => {
    onSwipeStart(closeRow);
    setIsSwiped(true);
  }, [onSwipeStart, closeRow]);

  // Slides the row back once it is closed, or recycled for another film.
  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped, film.id]);

  const renderActions = () => (
    <View className="flex-row" style={{ width: ACTION_WIDTH * actions.length }}>
      {isSwiped &&
        actions.map((action) => (
          <SwipeAction
            key={action.label}
            {...action}
            onPress={() => {
              closeRow();
              action.onPress();
            }}
          />
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={openRow}
      onSwipeableClose={closeRow}
    >
      <Touchable
        aria-label={describeFilmRow(film)}
        className="bg-background active:bg-surfaceMuted active:opacity-100"
        onPress={() => {
          if (!isSwiped) navigation.navigate('FilmDetail', { filmId: film.id });
        }}
        {...menuProps}
        onLongPress={isSwiped ? undefined : menuProps.onLongPress}
      >
        <FilmRowContent film={film} />
      </Touchable>
    </ReanimatedSwipeable>
  );
});
