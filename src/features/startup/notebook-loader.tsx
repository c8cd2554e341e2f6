import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { NewerSchemaError } from '@/database/run-migrations';
import type { AppServices } from '@/services/app-services';
import { NotebookContext } from '@/stores/notebook-context';
import { type Notebook, openNotebookOnce } from '@/stores/open-notebook';

import { FailureScreen, LoadingScreen } from './startup-screens';

type LoadState =
  | { status: 'loading' }
  | { status: 'ready'; notebook: Notebook }
  | { status: 'failed'; error: unknown };

interface NotebookLoaderProps {
  services: AppServices;
  areFontsReady: boolean;
  children: ReactNode;
}

/** Opens the notebook and provides it to `children`. A failure never resets the database. */
export function NotebookLoader({ services, areFontsReady, children }: NotebookLoaderProps) {
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    openNotebookOnce(services).then(
      (notebook) => setState({ status: 'ready', notebook }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services, isLoading]);

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  if (state.status === 'loading') return <LoadingScreen />;
  if (state.status === 'ready')
    return <NotebookContext value={state.notebook}>{children}</NotebookContext>;

  const message =
    state.error instanceof NewerSchemaError
      ? 'It was saved by a newer version of Movie Notes. Update the app to open it. Nothing has been changed.'
      : 'Nothing has been changed or deleted. Check that your phone has some free space, then try again.';
  return (
    <FailureScreen
      title="Couldn’t open your notebook"
      message={message}
      onRetry={() => setState({ status: 'loading' })}
    />
  );
}
