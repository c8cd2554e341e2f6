import type { ColorToken, TextVariant } from '@/constants/tokens';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorToken;
  variant?: TextVariant;
}

/** A borderless button with a 44 pt target. */
export function TextButton({
  label,
  icon,
  color = 'accent',
  variant = 'bodyStrong',
  className,
  ...props
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1',
        props.disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={variant} color={color} className="shrink" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}
