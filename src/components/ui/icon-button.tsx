import type { ColorToken } from '@/constants/tokens';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorToken;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size = 24,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

/** The round amber "+" of a header. */
export function AddButton({ label, onPress }: Pick<IconButtonProps, 'label' | 'onPress'>) {
  return (
    <IconButton
      icon="add"
      label={label}
      color="header"
      size={26}
      haptic="impact"
      className="ml-1 bg-headerAccent"
      onPress={onPress}
    />
  );
}
