import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from '@/constants/tokens';

import { IconButton } from './icon-button';
import { Perforations } from './perforations';
import { Text } from './text';

export function BackButton({ color = 'onHeader' }: { color?: ColorToken }) {
  const navigation = useNavigation();
  return <IconButton icon="back" label="Back" color={color} onPress={() => navigation.goBack()} />;
}

/** The film-brown band under the status bar, ending in a row of perforations. */
export function HeaderBand({ children }: { children: ReactNode }) {
  return (
    <View className="bg-header" style={{ paddingTop: useSafeAreaInsets().top }}>
      {children}
      <Perforations />
    </View>
  );
}

interface HeaderTitleProps {
  overline: string;
  title: string;
  actions?: ReactNode;
}

export function HeaderTitle({ overline, title, actions }: HeaderTitleProps) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant="overline" color="headerAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {overline}
        </Text>
        <Text
          role="heading"
          variant="title"
          color="onHeader"
          numberOfLines={title.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

interface ScreenHeaderProps extends HeaderTitleProps {
  /** Adds a Back button, for a pushed screen. */
  hasBackButton?: boolean;
  /** Shown under the title: a search field or a segmented control. */
  children?: ReactNode;
}

export function ScreenHeader({ hasBackButton, children, ...titleProps }: ScreenHeaderProps) {
  return (
    <HeaderBand>
      {hasBackButton && (
        <View className="-mb-2 px-1">
          <BackButton />
        </View>
      )}
      <View className="gap-3 px-4 pb-1 pt-2">
        <HeaderTitle {...titleProps} />
        {children}
      </View>
    </HeaderBand>
  );
}
