import { useEffect, useState } from 'react';

import type { Deadline } from '../../../domain/deadlines';
import { findFiledMark } from '../../../domain/filing';
import { useClientCase } from '../../../hooks/useAppStore';

export const ROW_EXIT_DURATION_MS = 250;

interface FilingFlow {
  /** The deadline whose filing sheet is open. */
  sheetDeadline: Deadline | null;
  /** The deadline that has just been filed. Its row stays in the list while it slides out. */
  exitingDeadline: Deadline | null;
  openSheet: (deadline: Deadline) => void;
  closeSheet: () => void;
}

export function useFilingFlow(): FilingFlow {
  const [deadline, setDeadline] = useState<Deadline | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentCase = useClientCase(deadline?.clientCase.client.id);
  const isFiled = Boolean(deadline && currentCase && findFiledMark(currentCase, deadline));

  useEffect(() => {
    if (isSheetOpen || deadline === null) return undefined;
    const timeoutId = setTimeout(() => setDeadline(null), ROW_EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isSheetOpen, deadline]);

  function openSheet(selectedDeadline: Deadline): void {
    setDeadline(selectedDeadline);
    setIsSheetOpen(true);
  }

  return {
    sheetDeadline: isSheetOpen ? deadline : null,
    exitingDeadline: isFiled ? deadline : null,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
  };
}
