import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconDisc, type Tone } from '../ui/badge';
import type { IconName } from '../ui/icon-names';
import { Text } from '../ui/text';

export interface SheetBodyProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The standard content of a sheet: an optional icon, a title, a message, then its controls. */
export function SheetBody({ title, message, icon, tone, footer, children }: SheetBodyProps) {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        // With a footer the scrolling part may hold no control, so a keyboard must be able to reach it.
        tabIndex={footer ? 0 : undefined}
        className="grow-0"
        contentContainerClassName="gap-3 px-5"
      >
        {icon && <IconDisc icon={icon} tone={tone} />}
        <View className="gap-1">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {message ? <Text color="textMuted">{message}</Text> : null}
        </View>
        {children}
      </ScrollView>
      {footer ? <View className="px-5 pt-3">{footer}</View> : null}
    </>
  );
}
