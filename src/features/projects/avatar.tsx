import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SOLID_COLORS } from '@/constants/tokens';
import { getInitials } from '@/domain/initials';

const AVATAR_COLORS = [
  SOLID_COLORS.info,
  SOLID_COLORS.accent,
  SOLID_COLORS.success,
  SOLID_COLORS.plum,
  SOLID_COLORS.indigo,
] as const;
const MAX_AVATAR_COUNT = 4;

interface AvatarProps {
  /** Null or blank shows the placeholder for nobody. */
  name: string | null;
  /** The collaborator's index in the project. It selects the colour, so that neighbours differ. */
  index: number;
  size?: number;
}

/** Decorative: the text or label beside it names the collaborator. */
export function Avatar({ name, index, size = 28 }: AvatarProps) {
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-surfaceMuted"
      style={{
        width: size,
        height: size,
        ...(initials !== '' && { backgroundColor: AVATAR_COLORS[index % AVATAR_COLORS.length] }),
      }}
    >
      {initials === '' ? (
        <Icon name="person" size={size / 2} color="textMuted" />
      ) : (
        <Text variant="badge" color="onHeader" maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      )}
    </View>
  );
}

/** A row of avatars. When `names` overflows it, the last position holds the remaining count. */
export function AvatarRow({ names }: { names: readonly string[] }) {
  const visibleNames =
    names.length > MAX_AVATAR_COUNT ? names.slice(0, MAX_AVATAR_COUNT - 1) : names;
  const remainingCount = names.length - visibleNames.length;
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {visibleNames.map((name, index) => (
        <Avatar key={name} name={name} index={index} />
      ))}
      {remainingCount > 0 && (
        <View className="h-7 min-w-7 items-center justify-center rounded-full bg-surfaceMuted px-1">
          <Text variant="badge" maxFontSizeMultiplier={1}>
            +{remainingCount}
          </Text>
        </View>
      )}
    </View>
  );
}
