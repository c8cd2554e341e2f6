import { View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { useColors } from './theme-scope';

export type Tone = 'accent' | 'info' | 'success' | 'danger';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  return (
    <View
      className="flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
      style={{ backgroundColor: useColors()[`${tone}Tint`] }}
    >
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** An icon on a tinted disc, which leads a sheet or a settings row. */
export function IconDisc({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: useColors()[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}
