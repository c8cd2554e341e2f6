import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createOverlayStore } from './overlay-store';
import { SheetFrame } from './sheet-frame';
import { ToastView } from './toast-view';
import { OverlayContext } from './use-overlay';

/**
 * Draws sheets and toasts above `children`. They are plain views rather than native modals, because
 * iOS drops a picker or share sheet that is presented while a modal is still being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlay] = useState(createOverlayStore);
  const { sheet, toast } = useStore(overlay.store);
  return (
    <OverlayContext value={overlay}>
      <View className="flex-1 overflow-hidden">
        <View aria-hidden={sheet !== null} collapsable={false} className="flex-1">
          {children}
        </View>
        {sheet && (
          <SheetFrame
            key={`sheet-${sheet.id}`}
            onDismiss={sheet.isDismissible ? sheet.dismiss : undefined}
          >
            {sheet.content}
          </SheetFrame>
        )}
        {toast && <ToastView key={`toast-${toast.id}`} toast={toast} onHide={overlay.hideToast} />}
      </View>
    </OverlayContext>
  );
}
