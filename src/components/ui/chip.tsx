import { View } from 'react-native';

import { formatNumber } from '@/domain/text';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a radio button. Omit it for a chip that acts as a plain button. */
  isSelected?: boolean;
}

/** A 36 pt pill inside a 44 pt target. */
export function Chip({
  label,
  count,
  icon,
  trailingIcon,
  isSelected,
  className,
  ...props
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label}, ${formatNumber(count)}`}
      haptic="selection"
      className={mergeClassNames('max-w-full py-1', className)}
      {...props}
    >
      <View
        className={mergeClassNames(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={isSelected ? 'onPrimary' : 'textMuted'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}
