import type { StoreApi } from 'zustand';

import type { Database } from '@/database/database';
import type { NotebookIndex } from '@/domain/notebook';
import type { AppServices } from '@/services/app-services';

import type { Settings } from './settings';

export interface NotebookState extends NotebookIndex {
  settings: Settings;
  /** The referenced images that had no file at the last launch, import or export. */
  missingImageNames: readonly string[];
}

/** What every action needs. An action applies the domain rule, commits, then updates `store`. */
export interface ActionContext {
  database: Database;
  services: AppServices;
  store: StoreApi<NotebookState>;
  /**
   * Runs `action` once earlier actions have settled, so the state that it reads is current and no
   * image file is between its write and its commit. It is not reentrant.
   */
  runExclusive: <Result>(action: (state: NotebookState) => Promise<Result>) => Promise<Result>;
}
