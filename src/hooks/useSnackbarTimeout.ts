import { useEffect } from 'react';

import { useActions, useAppStore } from './useAppStore';

const MESSAGE_DURATION_MS = 3000;
const UNDO_DURATION_MS = 8000;

/** Dismisses the snackbar message after its duration, however many screens it has been shown on. */
export function useSnackbarTimeout(): void {
  const message = useAppStore((state) => state.snackbarMessage);
  const { dismissSnackbar } = useActions();

  useEffect(() => {
    if (message === null) return undefined;
    const timeoutId = setTimeout(
      () => dismissSnackbar(message.id),
      message.undo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message, dismissSnackbar]);
}
