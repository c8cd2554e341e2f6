import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { Touchable } from './touchable';

export interface OptionRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Shown in place of `icon`: a poster or an avatar. */
  leading?: ReactNode;
  /** Makes the row a radio button. Omit it for a row that acts as a plain button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row of a menu or a picker. */
export function OptionRow({
  label,
  detail,
  icon,
  leading,
  isSelected,
  isDestructive,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      haptic="selection"
      className="min-h-[52px] flex-row items-center gap-3.5 py-1.5"
      onPress={onPress}
    >
      {leading ??
        (icon && (
          <View className="w-8 items-center">
            <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />
          </View>
        ))}
      <View className="flex-1">
        <Text
          variant={isSelected ? 'button' : 'input'}
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={2}
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </Touchable>
  );
}
