const AUTOSAVE_DELAY_MS = 1_000;
const AUTOSAVE_MAX_WAIT_MS = 5_000;

/** `saving` covers the time from an edit until the commit of the latest edit. */
export type SaveStatus = 'saved' | 'saving' | 'failed';

interface AutosaveOptions {
  /** Commits the current content. Calls never overlap. */
  save: () => Promise<void>;
  onStatusChange: (status: SaveStatus) => void;
}

/** Schedules `save` after edits, and tracks whether the latest edit is committed. */
export function createAutosave({ save, onStatusChange }: AutosaveOptions) {
  let revision = 0;
  let savedRevision = 0;
  let status: SaveStatus = 'saved';
  let isPaused = false;
  let queue = Promise.resolve(true);
  let delayTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimeout: ReturnType<typeof setTimeout> | undefined;

  const needsSave = () => !isPaused && savedRevision < revision;

  function setStatus(nextStatus: SaveStatus) {
    if (nextStatus === status) return;
    status = nextStatus;
    onStatusChange(status);
  }

  function clearTimeouts() {
    clearTimeout(delayTimeout);
    clearTimeout(maxWaitTimeout);
    maxWaitTimeout = undefined;
  }

  async function saveLatestRevision(): Promise<boolean> {
    if (!needsSave()) return true;
    const attemptedRevision = revision;
    try {
      await save();
    } catch {
      setStatus('failed');
      return false;
    }
    savedRevision = attemptedRevision;
    setStatus(savedRevision === revision ? 'saved' : 'saving');
    return true;
  }

  function enqueueSave(): Promise<boolean> {
    clearTimeouts();
    queue = queue.then(saveLatestRevision);
    return queue;
  }

  function scheduleSave() {
    clearTimeout(delayTimeout);
    delayTimeout = setTimeout(() => void enqueueSave(), AUTOSAVE_DELAY_MS);
    maxWaitTimeout ??= setTimeout(() => void enqueueSave(), AUTOSAVE_MAX_WAIT_MS);
  }

  return {
    recordEdit: () => {
      revision += 1;
      // `failed` persists through further typing, until a save succeeds.
      if (status === 'saved') setStatus('saving');
      scheduleSave();
    },

    /** Saves now, including edits made meanwhile. Resolves to false when a save fails. */
    flush: async (): Promise<boolean> => {
      while (needsSave()) {
        setStatus('saving');
        if (!(await enqueueSave())) return false;
      }
      return true;
    },

    /** Stops further saves, and resolves once the one in progress has settled. */
    pause: async (): Promise<void> => {
      isPaused = true;
      clearTimeouts();
      await queue;
    },

    resume: () => {
      isPaused = false;
      scheduleSave();
    },
  };
}
