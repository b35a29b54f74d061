import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { ConfirmActions } from '../src/components/layout/ConfirmActions';
import { Sheet } from '../src/components/layout/Sheet';
import { useLocale } from '../src/i18n/LocaleContext';
import type { DatePickerProps } from '../src/services/types';

/** Stands in for the native date picker. */
export function BrowserDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t } = useLocale();
  const [date, setDate] = useState(initialDate);
  const isInRange = z.iso.date().safeParse(date).success && date >= minimumDate && date <= maximumDate;
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          confirmLabel={t('common.done')}
          isConfirmDisabled={!isInRange}
          onConfirm={() => onSelect(date)}
          onCancel={onDismiss}
        />
      }
    >
      <input
        type="date"
        aria-label={title}
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        className="h-12 rounded-field border border-outline bg-field px-3 font-regular text-subheading text-text"
      />
    </Sheet>
  );
}
