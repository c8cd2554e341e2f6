import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-names';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { Touchable } from '@/components/ui/touchable';
import { formatNumber } from '@/domain/text';
import { mergeClassNames } from '@/lib/class-names';

import { useIsSingleColumn } from './count-card-layout';

interface CountLink {
  label: string;
  isUrgent?: boolean;
  onPress: () => void;
}

interface CountCardProps {
  title: string;
  icon: IconName;
  count: number;
  /** Follows the figure: "open". */
  unit?: string;
  /** The parts of the count, each of which opens its own list. */
  links?: CountLink[];
  /** Plain text in the row of `links`, for a figure that has no list of its own. */
  caption?: string;
  onPress: () => void;
}

export function CountCard({
  title,
  icon,
  count,
  unit,
  links = [],
  caption,
  onPress,
}: CountCardProps) {
  const figure = formatNumber(count);
  // A full-width card has room for its links beside the figure.
  const isFullWidth = useIsSingleColumn();
  return (
    <Card
      className={mergeClassNames('grow basis-0 p-0', isFullWidth && 'flex-row flex-wrap items-end')}
    >
      <Touchable
        aria-label={`${title}: ${unit ? `${figure} ${unit}` : figure}`}
        haptic="selection"
        className={mergeClassNames('gap-1 px-3.5 pt-3.5', isFullWidth && 'grow pb-2.5')}
        onPress={onPress}
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={17} color="textMuted" />
          <Text variant="label" color="textMuted" className="shrink pr-5">
            {title}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="title">{figure}</Text>
          {unit ? (
            <Text variant="caption" color="textMuted">
              {unit}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <View
        className={mergeClassNames(
          '-mt-2.5 shrink flex-row flex-wrap items-center gap-x-1 pl-3.5',
          isFullWidth ? 'pr-3.5' : 'pr-1',
        )}
      >
        {caption ? (
          <View className="min-h-11 shrink justify-center">
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          </View>
        ) : null}
        {links.map(({ label, isUrgent, onPress: onLinkPress }, index) => (
          <TextButton
            key={label}
            // A dot in its own element would sit off centre after a label narrower than its target.
            label={index < links.length - 1 ? `${label} ·` : label}
            aria-label={`${title}: ${label}`}
            variant={isUrgent ? 'label' : 'caption'}
            color={isUrgent ? 'danger' : 'textMuted'}
            className={isFullWidth ? 'justify-end' : 'justify-start'}
            onPress={onLinkPress}
          />
        ))}
      </View>
      <View className="absolute right-3.5 top-3.5" style={{ pointerEvents: 'none' }}>
        <Icon name="forward" size={16} color="textMuted" />
      </View>
    </Card>
  );
}
