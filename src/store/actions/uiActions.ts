import type { ActionContext } from '../actionContext';
import type { UiState } from '../appState';

export interface UiActions {
  setUiState: (patch: Partial<UiState>) => void;
  showSnackbar: (text: string, undo?: () => Promise<void>) => void;
  /** Does nothing if the message `messageId` has already been replaced. */
  dismissSnackbar: (messageId: string) => void;
}

export function createUiActions({ store, createId }: ActionContext): UiActions {
  return {
    setUiState: (patch) => store.setState(patch),

    showSnackbar: (text, undo) => store.setState({ snackbarMessage: { id: createId(), text, undo } }),

    dismissSnackbar: (messageId) => {
      if (store.getState().snackbarMessage?.id === messageId) store.setState({ snackbarMessage: null });
    },
  };
}
