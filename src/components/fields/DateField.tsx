import type { ReactNode } from 'react';

import { type CalendarDate, MAX_DATE, MIN_DATE } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useAppStore';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useLocale } from '../../i18n/LocaleContext';
import { Field, type FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Shows the Japanese era instead of the weekday. */
  showsEra?: boolean;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate = MIN_DATE,
  maximumDate = MAX_DATE,
  showsEra = false,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t, formatEraDate, formatWeekdayDate } = useLocale();
  const { DatePicker } = useServices();
  const today = useToday();
  const picker = useDisclosure();
  const formatValue = showsEra ? formatEraDate : formatWeekdayDate;

  function handleSelect(date: CalendarDate): void {
    picker.close();
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <PickerBox
        label={fieldProps.label}
        valueText={value === null ? undefined : formatValue(value)}
        placeholder={t('clientEditor.chooseDate')}
        icon="calendar-outline"
        isInvalid={fieldProps.error !== undefined}
        onPress={picker.open}
        onClear={onClear}
      />
      {picker.isOpen && (
        <DatePicker
          title={fieldProps.label}
          initialDate={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onDismiss={picker.close}
        />
      )}
    </Field>
  );
}
