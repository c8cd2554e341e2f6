import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/tokens';
import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import type { IconName } from './icon-names';
import { Text } from './text';
import { useColors } from './theme-scope';
import { Touchable, type TouchableProps } from './touchable';

const BUTTON_VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-surfaceMuted', color: 'text' },
  danger: { className: 'bg-danger', color: 'background' },
  dangerSubtle: { className: 'bg-dangerTint', color: 'danger' },
} as const satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { className: variantClassName, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      haptic="impact"
      disabled={disabled || isBusy}
      className={mergeClassNames(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
        variantClassName,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
