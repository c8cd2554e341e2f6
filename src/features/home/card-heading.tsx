import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

/** A statistics card's title, which opens the card's module. */
export function CardHeading({ title, onPress }: { title: string; onPress: () => void }) {
  return (
    <Touchable
      aria-label={title}
      className="-mt-2 min-h-11 flex-row items-center gap-2"
      onPress={onPress}
    >
      <Text variant="heading" className="flex-1">
        {title}
      </Text>
      <Icon name="forward" size={16} color="textMuted" />
    </Touchable>
  );
}
