import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { findFiledMark, getEarliestFilingDate, getFilingDateError } from '../../domain/filing';
import { getRenewalFilingWarning } from '../../domain/renewal';
import type { ClientCase, FilingTarget } from '../../domain/types';
import { useActions, useToday } from '../../hooks/useAppStore';
import { useWrite } from '../../hooks/useWrite';
import { formatFilingTarget, joinDetails } from '../../i18n/labels';
import { useLocale } from '../../i18n/LocaleContext';
import { DateField } from '../fields/DateField';
import { ConfirmActions } from '../layout/ConfirmActions';
import { Sheet } from '../layout/Sheet';
import { Button } from '../primitives/Button';
import { IconTile } from '../primitives/Icon';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';

interface FilingSheetProps {
  clientCase: ClientCase;
  target: FilingTarget;
  onDismiss: () => void;
}

/** Marks `target` as filed. If it is already filed, re-dates or removes its mark. */
export function FilingSheet({ clientCase, target, onDismiss }: FilingSheetProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const { markFiled, markUnfiled, showSnackbar } = useActions();
  const write = useWrite();
  const [storedMark] = useState(() => findFiledMark(clientCase, target));
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();

  const { id: clientId, tradeName } = clientCase.client;
  const filedOn = selectedDate ?? storedMark?.filedOn ?? today;
  const earliestDate = getEarliestFilingDate(target);
  const error = getFilingDateError(target, filedOn, today);
  const warning = error ? null : getRenewalFilingWarning(target, filedOn);

  function restoreStoredMark(): Promise<void> {
    return storedMark ? markFiled(clientId, target, storedMark.filedOn) : markUnfiled(clientId, target);
  }

  function submitAndConfirm(action: () => Promise<void>, confirmation: string): void {
    write.submitAction(action, () => {
      onDismiss();
      showSnackbar(confirmation, restoreStoredMark);
    });
  }

  return (
    <Sheet
      title={t(storedMark ? 'filing.editTitle' : 'filing.title')}
      onDismiss={onDismiss}
      footer={
        <ConfirmActions
          write={write}
          confirmLabel={t(storedMark ? 'common.save' : 'filing.markFiled')}
          isConfirmDisabled={error !== undefined}
          onConfirm={() =>
            submitAndConfirm(
              () => markFiled(clientId, target, filedOn),
              t(storedMark ? 'filing.dateSaved' : 'filing.marked'),
            )
          }
          onCancel={onDismiss}
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <IconTile name="document-text-outline" />
        <View className="flex-1">
          <Text className="font-strong text-subheading">{tradeName}</Text>
          <Text className="text-secondary text-muted">
            {joinDetails([t(`kind.${target.kind}`), formatFilingTarget(locale, clientCase, target, today)])}
          </Text>
        </View>
      </View>
      {today < earliestDate ? (
        <Notice
          tone="info"
          message={
            target.kind === 'renewal'
              ? t('validation.filedBeforeTermStart')
              : t('filing.periodNotEnded', { date: locale.formatCalendarDate(earliestDate) })
          }
        />
      ) : (
        <DateField
          label={t('field.filedOn')}
          value={filedOn}
          minimumDate={earliestDate}
          maximumDate={today}
          error={error}
          onChange={setSelectedDate}
        />
      )}
      {warning && (
        <Notice
          tone="warning"
          message={t(`filing.${warning}`, { date: locale.formatCalendarDate(target.periodKey) })}
        />
      )}
      {storedMark && (
        <Button
          variant="destructiveLink"
          icon="arrow-undo-outline"
          label={t('filing.markUnfiled')}
          onPress={() => submitAndConfirm(() => markUnfiled(clientId, target), t('filing.unmarked'))}
        />
      )}
    </Sheet>
  );
}
