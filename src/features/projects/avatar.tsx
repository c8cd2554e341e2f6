import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SOLID_COLORS } from '@/constants/tokens';
import { getInitials } from '@/domain/initials';
import { pickByHash } from '@/lib/pick-by-hash';

const AVATAR_COLORS = [
  SOLID_COLORS.info,
  SOLID_COLORS.accent,
  SOLID_COLORS.success,
  SOLID_COLORS.plum,
  SOLID_COLORS.indigo,
] as const;
const MAX_AVATAR_COUNT = 4;
const DEFAULT_SIZE = 28;

interface AvatarProps {
  /** Null or blank shows the placeholder for nobody. */
  name: string | null;
  size?: number;
}

/** Decorative: the text beside it names the collaborator. The colour depends only on `name`. */
export function Avatar({ name, size = DEFAULT_SIZE }: AvatarProps) {
  const initials = getInitials(name ?? '');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-surfaceMuted"
      style={{
        width: size,
        height: size,
        ...(initials !== '' && { backgroundColor: pickByHash(name ?? '', AVATAR_COLORS) }),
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

interface AvatarRowProps {
  names: readonly string[];
  size?: number;
}

/** A row of avatars. When `names` overflows it, the last position holds the remaining count. */
export function AvatarRow({ names, size = DEFAULT_SIZE }: AvatarRowProps) {
  const visibleNames =
    names.length > MAX_AVATAR_COUNT ? names.slice(0, MAX_AVATAR_COUNT - 1) : names;
  const remainingCount = names.length - visibleNames.length;
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      {visibleNames.map((name) => (
        <Avatar key={name} name={name} size={size} />
      ))}
      {remainingCount > 0 && (
        <View
          className="items-center justify-center rounded-full bg-surfaceMuted px-1"
          style={{ height: size, minWidth: size }}
        >
          <Text variant="badge" maxFontSizeMultiplier={1}>
            +{remainingCount}
          </Text>
        </View>
      )}
    </View>
  );
}
