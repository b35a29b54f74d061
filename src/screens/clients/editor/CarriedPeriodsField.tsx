import type { ReactNode } from 'react';

import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { Field } from '../../../components/fields/Field';
import type { CalendarDate } from '../../../domain/calendarDate';
import { toggleValue } from '../../../domain/collections';
import { getFiscalReportDueDate } from '../../../domain/deadlineRules';
import { useToday } from '../../../hooks/useAppStore';
import { formatDueDate, formatFiscalPeriod } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';

interface CarriedPeriodsFieldProps {
  /** The unfiled periods that were tracked before this edit. */
  periodEnds: readonly CalendarDate[];
  removedPeriodEnds: readonly CalendarDate[];
  onChange: (removedPeriodEnds: CalendarDate[]) => void;
}

export function CarriedPeriodsField({
  periodEnds,
  removedPeriodEnds,
  onChange,
}: CarriedPeriodsFieldProps): ReactNode {
  const locale = useLocale();
  const today = useToday();
  if (periodEnds.length === 0) return null;
  return (
    <Field label={locale.t('clientEditor.stillToFile')} hint={locale.t('clientEditor.stillToFileHint')}>
      {periodEnds.map((periodEnd) => (
        <CheckboxRow
          key={periodEnd}
          label={formatFiscalPeriod(locale, periodEnd, today)}
          detail={formatDueDate(locale, getFiscalReportDueDate(periodEnd))}
          isChecked={!removedPeriodEnds.includes(periodEnd)}
          onToggle={() => onChange(toggleValue(removedPeriodEnds, periodEnd))}
        />
      ))}
    </Field>
  );
}
