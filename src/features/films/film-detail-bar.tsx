import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { BackButton } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';

/** The scroll offsets between which the bar's background, then its title, fade in. */
const BACKGROUND_FADE_RANGE = [20, 100];
const TITLE_FADE_RANGE = [120, 170];

/** A translucent disc that keeps a button legible over a bright backdrop. */
function ButtonBacking({ children }: { children: ReactNode }) {
  return (
    <View>
      <View className="absolute inset-0.5 rounded-full bg-header opacity-60" />
      {children}
    </View>
  );
}

interface FilmDetailBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
  onEdit: () => void;
  onDelete: () => void;
}

/** The fixed buttons over the backdrop. They become a solid bar as the backdrop scrolls away. */
export function FilmDetailBar({ title, scrollOffset, onEdit, onDelete }: FilmDetailBarProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View
      className="absolute inset-x-0 top-0 flex-row items-center gap-1 px-3 pb-1"
      style={{ paddingTop: insets.top + 4 }}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }, backgroundStyle]}
      />
      <ButtonBacking>
        <BackButton />
      </ButtonBacking>
      <Animated.View aria-hidden style={[{ flex: 1 }, titleStyle]}>
        <Text variant="subheading" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Animated.View>
      <ButtonBacking>
        {' '}
        <IconButton icon="edit" label="Edit film" color="onHeader" size={22} onPress={onEdit} />
      </ButtonBacking>
      <ButtonBacking>
        {' '}
        <IconButton icon="delete" label="Delete" color="onHeader" size={20} onPress={onDelete} />
      </ButtonBacking>
    </View>
  );
}
