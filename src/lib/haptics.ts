import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { ignoreFailure } from './ignore-failure';

export type HapticKind = 'selection' | 'impact';

export function playHaptic(kind: HapticKind): void {
  void ignoreFailure(
    kind === 'selection' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light),
  );
}
