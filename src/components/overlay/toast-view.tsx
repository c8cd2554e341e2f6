import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  FLOATING_SHADOW,
  SCREEN_MARGIN,
  TAB_BAR_HEIGHT,
  TRANSITION_DURATION_MS,
} from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';

import type { Toast } from './overlay-store';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TextButton } from '../ui/text-button';

const NOTICE_DURATION_MS = 3_000;
/** For a toast that the user may need to act on. */
const EXTENDED_DURATION_MS = 7_000;

export function ToastView({ toast, onHide }: { toast: Toast; onHide: () => void }) {
  const { message, action, isError } = toast;
  const insets = useSafeAreaInsets();

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(
      onHide,
      action || isError ? EXTENDED_DURATION_MS : NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [action, isError, onHide]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: 'absolute',
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: insets.bottom + TAB_BAR_HEIGHT + 12,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)}>
        <View
          role="status"
          className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-toast px-4"
          style={{ boxShadow: FLOATING_SHADOW }}
        >
          {isError && <Icon name="alert" size={20} color="headerAccent" />}
          <Text color="onHeader" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              color="headerAccent"
              onPress={() => {
                onHide();
                action.onPress();
              }}
            />
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}
