import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/tokens';

import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { TextButton } from '../ui/text-button';

/** Leaves room for a field's error between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

interface EditorScreenProps {
  title: string;
  onSave: () => void;
  children: ReactNode;
}

/** A form under a Cancel / title / Save bar, kept clear of the keyboard. Pair it with `useEditor`. */
export function EditorScreen({ title, onSave, children }: EditorScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View className="flex-row items-center bg-header pb-1" style={{ paddingTop: insets.top + 4 }}>
        <TextButton
          label="Cancel"
          variant="input"
          color="onHeader"
          className="min-w-24 justify-start px-4"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="subheading"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <TextButton
          label="Save"
          variant="button"
          color="headerAccent"
          haptic="impact"
          className="min-w-24 justify-end px-4"
          onPress={onSave}
        />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: SCREEN_MARGIN, paddingBottom: insets.bottom + 32 }}
      >
        <View className="gap-4">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
