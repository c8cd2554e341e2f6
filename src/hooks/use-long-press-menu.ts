import type { AccessibilityActionEvent } from 'react-native';

import type { MenuOptions } from '@/components/overlay/menu-sheet';
import { useOverlay } from '@/components/overlay/use-overlay';

/**
 * Returns the props of a row that opens `menu` on a long press and offers each of its items as an
 * accessibility action. The row gets neither when `menu` is undefined.
 */
export function useLongPressMenu(menu: MenuOptions | undefined) {
  const { showMenu } = useOverlay();
  if (!menu) return {};
  return {
    onLongPress: () => showMenu(menu),
    accessibilityActions: menu.items.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
      menu.items.find(({ label }) => label === actionName)?.onPress(),
  };
}
