import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { ConfirmActions } from '../components/layout/ConfirmActions';
import { Sheet } from '../components/layout/Sheet';
import { Text } from '../components/primitives/Text';
import { convertToCalendarDate, convertToLocalNoon } from '../domain/calendarDate';
import { useLocale } from '../i18n/LocaleContext';
import type { DatePickerProps } from './types';

/** The system calendar dialog. Tapping the year in its header lists the years. */
function AndroidDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertToLocalNoon(initialDate),
      minimumDate: convertToLocalNoon(minimumDate),
      maximumDate: convertToLocalNoon(maximumDate),
      onValueChange: (_event, date) => onSelect(convertToCalendarDate(date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  // Opened once: opening it again on a render would reset what the user has selected.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** The system wheels, one each for the year, month and day, in a sheet. */
function IosDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const { t, language, formatLongDate } = useLocale();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          confirmLabel={t('common.done')}
          onConfirm={() => onSelect(selectedDate)}
          onCancel={onDismiss}
        />
      }
    >
      <Text className="text-muted">{formatLongDate(selectedDate)}</Text>
      <DateTimePicker
        accessibilityLabel={title}
        mode="date"
        display="spinner"
        locale={language}
        value={convertToLocalNoon(selectedDate)}

        minimumDate={convertToLocalNoon(minimumDate)}
        maximumDate={convertToLocalNoon(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(convertToCalendarDate(date))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
