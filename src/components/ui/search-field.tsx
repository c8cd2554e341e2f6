import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

const APPEARANCES = {
  header: { className: 'bg-headerRaised', color: 'onHeader', mutedColor: 'onHeaderMuted' },
  page: { className: 'bg-surfaceMuted', color: 'text', mutedColor: 'textMuted' },
} as const;

interface SearchFieldProps {
  /** The placeholder and accessibility label. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  appearance?: keyof typeof APPEARANCES;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  query,
  onChange,
  appearance = 'header',
  autoFocus,
}: SearchFieldProps) {
  const { className, color, mutedColor } = APPEARANCES[appearance];
  return (
    <View className={mergeClassNames('flex-row items-center rounded-control pl-3.5', className)}>
      <Icon name="search" size={18} color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        color={color}
        placeholderColor={mutedColor}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
        className="min-h-11 flex-1 px-2 py-2"
      />
      {query !== '' && (
        <IconButton
          icon="clear"
          label="Clear search"
          size={18}
          color={mutedColor}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
