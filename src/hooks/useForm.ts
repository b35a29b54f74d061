import { useState } from 'react';

import { type FieldErrors, omitRequiredErrors } from '../domain/validation';

export interface Form<Draft> {
  draft: Draft;
  /** An empty required field is reported only after `checkValidity` has failed once. */
  errors: FieldErrors;
  isDirty: boolean;
  /** Pass to `ScrollBody`, which scrolls to the first error each time it increases. */
  failedValidationCount: number;
  updateDraft: (patch: Partial<Draft>) => void;
  /** Returns true if the draft can be saved. Otherwise reveals every error. */
  checkValidity: () => boolean;
  /** Makes `savedDraft` the reference for `isDirty`. */
  markSaved: (savedDraft: Draft) => void;
}

export function useForm<Draft extends object>(
  createDraft: () => Draft,
  validateDraft: (draft: Draft) => FieldErrors = () => ({}),
): Form<Draft> {
  const [draft, setDraft] = useState(createDraft);
  const [savedDraft, setSavedDraft] = useState(draft);
  const [failedValidationCount, setFailedValidationCount] = useState(0);
  const errors = validateDraft(draft);

  return {
    draft,
    errors: failedValidationCount > 0 ? errors : omitRequiredErrors(errors),
    isDirty: JSON.stringify(draft) !== JSON.stringify(savedDraft),
    failedValidationCount,
    updateDraft: (patch) => setDraft((current) => ({ ...current, ...patch })),
    checkValidity: () => {
      const isValid = Object.keys(errors).length === 0;
      if (!isValid) setFailedValidationCount((count) => count + 1);
      return isValid;
    },
    markSaved: setSavedDraft,
  };
}
