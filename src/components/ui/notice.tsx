import { View } from 'react-native';

import type { Tone } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme-scope';

export interface NoticeProps {
  tone: Tone;
  message: string;
}

/** A tinted remark inside a sheet or a form. */
export function Notice({ tone, message }: NoticeProps) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="flex-row gap-2 rounded-control p-3"
      style={{ backgroundColor: useColors()[`${tone}Tint`] }}
    >
      <Icon name={tone === 'success' ? 'watched' : 'alert'} size={18} color={tone} />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
