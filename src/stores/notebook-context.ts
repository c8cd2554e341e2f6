import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

import type { AppServices } from '@/services/app-services';

import type { NotebookState } from './notebook-state';
import type { Notebook, NotebookActions } from './open-notebook';

export const NotebookContext = createContext<Notebook | null>(null);

function useOpenNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('NotebookContext has no provider');
  return notebook;
}

/**
 * Subscribes to the notebook. `selector` must return a stable value; derive lists in `useMemo`.
 * A screen that is out of focus catches up when it regains focus, so a save renders one screen.
 */
export function useNotebook<Selection>(selector: (state: NotebookState) => Selection): Selection {
  const { store } = useOpenNotebook();
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns a function that reads the state in an event handler, without subscribing to it. */
export function useNotebookReader(): () => NotebookState {
  return useOpenNotebook().store.getState;
}

export function useActions(): NotebookActions {
  return useOpenNotebook().actions;
}

export function useServices(): AppServices {
  return useOpenNotebook().services;
}
