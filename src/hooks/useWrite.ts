import { useRef, useState } from 'react';

type WriteAction = () => Promise<void>;

export interface WriteController {
  /** True from a failed write until the next one starts. Show `WriteError` for it. */
  hasFailed: boolean;
  isSubmitting: boolean;
  /** Runs `action` every time it is called; for checkboxes and other direct edits. */
  runAction: (action: WriteAction, onSuccess?: () => void) => void;
  /** Runs `action` unless an earlier submission is pending; for Save buttons. */
  submitAction: (action: WriteAction, onSuccess?: () => void) => void;
}

/** Runs store actions and turns a rejection into state. */
export function useWrite(): WriteController {
  const [hasFailed, setHasFailed] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the render that reflects isSubmitting.
  const isSubmittingRef = useRef(false);

  function executeAction(action: WriteAction, onSuccess?: () => void): Promise<void> {
    setHasFailed(false);
    return action().then(onSuccess, (error: unknown) => {
      console.warn('Database write failed:', error);
      setHasFailed(true);
    });
  }

  function submitAction(action: WriteAction, onSuccess?: () => void): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    void executeAction(action, onSuccess).finally(() => {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    });
  }

  return {
    hasFailed,
    isSubmitting,
    submitAction,
    runAction: (action, onSuccess) => void executeAction(action, onSuccess),
  };
}
