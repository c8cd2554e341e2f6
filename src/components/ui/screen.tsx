import { useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarProps } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

interface ScreenProps {
  children: ReactNode;
  /** Light suits the film-brown header. */
  statusBar?: Pick<StatusBarProps, 'style' | 'hidden'>;
  className?: string;
}

function FocusedStatusBar(props: StatusBarProps) {
  return useIsFocused() ? <StatusBar animated style="light" {...props} /> : null;
}

/** The root of every screen. Headers take the top inset, and scroll containers the bottom one. */
export function Screen({ children, statusBar, className }: ScreenProps) {
  return (
    <View className={mergeClassNames('flex-1 bg-background', className)}>
      <FocusedStatusBar {...statusBar} />
      {children}
    </View>
  );
}
