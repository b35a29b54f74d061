import { useState } from 'react';

import { useServices } from './useServices';

/** Returns `existingId`, or one new id for the life of the component, so that saving twice makes one record. */
export function useRecordId(existingId?: string): string {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  return recordId;
}
