import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/app-services';

import type { NotebookState } from './notebook-state';
import type { Notebook, NotebookActions } from './open-notebook';

export const NotebookContext = createContext<Notebook | null>(null);

function useOpenNotebook(): Notebook {
  const notebook = use(NotebookContext);
  if (!notebook) throw new Error('NotebookContext has no provider');
  return notebook;
}

/** Subscribes to the notebook. `selector` must return a stable value; derive lists in `useMemo`. */
export function useNotebook<Selection>(selector: (state: NotebookState) => Selection): Selection {
  return useStore(useOpenNotebook().store, selector);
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
