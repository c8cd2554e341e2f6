import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { PALETTES } from '@/constants/tokens';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { mergeClassNames } from '@/lib/class-names';

import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-names';
import { createPerforationPath } from './perforations';
import { Text } from './text';
import { useColors, useThemeScheme } from './theme-scope';

const STRIP_HOLES = createPerforationPath(8, 6, 10, 20.3) + createPerforationPath(8, 76, 10, 20.3);

/** Three frames of film, with `icon` in the exposed one. */
function FilmStripArt({ icon, isSmall }: { icon: IconName; isSmall: boolean }) {
  const colors = useColors();
  const isDark = useThemeScheme() === 'dark';
  const frameColor = isDark ? colors.surface : PALETTES.light.headerRaised;
  return (
    <View
      aria-hidden
      className={mergeClassNames('items-center justify-center', !isSmall && 'mb-5')}
      style={{ transform: [{ rotate: '-4deg' }, { scale: isSmall ? 0.66 : 1 }] }}
    >
      <Svg width={210} height={90}>
        <Rect width={210} height={90} rx={6} fill={isDark ? colors.perforation : colors.header} />
        <Path d={STRIP_HOLES} fill={colors.background} />
        <Rect x={7} y={21} width={62} height={48} rx={4} fill={frameColor} />
        <Rect x={74} y={21} width={62} height={48} rx={4} fill={colors.headerAccent} />
        <Rect x={141} y={21} width={62} height={48} rx={4} fill={frameColor} />
      </Svg>
      <View className="absolute">
        <Icon name={icon} size={26} color="header" />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Fills the space of a list that has nothing to show, or of a screen that failed. */
export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const isSmallScreen = useIsSmallScreen();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClassNames(
        'items-center gap-1.5 px-8 pb-8',
        isSmallScreen ? 'pt-1' : 'pt-12',
      )}
    >
      <FilmStripArt icon={icon} isSmall={isSmallScreen} />
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="max-w-80 text-center">
        {message}
      </Text>
      {action && (
        <Button label={action.label} onPress={action.onPress} className="mt-4 w-full max-w-80" />
      )}
      {children}
    </ScrollView>
  );
}

/** The state of a list whose search or filters exclude every record. */
export function NoMatchesState({ title, onClear }: { title: string; onClear: () => void }) {
  return (
    <EmptyState
      icon="search"
      title={title}
      message="Try another search or filter, or clear them to see everything."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
