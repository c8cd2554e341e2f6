import { View } from 'react-native';

import type { Tone } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/components/ui/theme-scope';

export interface NoticeProps {
  tone: Tone;
  message: string;
}

/** A tinted remark inside a sheet. */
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
