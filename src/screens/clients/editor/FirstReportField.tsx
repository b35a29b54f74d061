import type { ReactNode } from 'react';

import { DuePreview } from '../../../components/deadlines/DuePreview';
import { Field } from '../../../components/fields/Field';
import { SelectBox } from '../../../components/fields/SelectBox';
import { Button } from '../../../components/primitives/Button';
import { Notice } from '../../../components/primitives/Notice';
import type { CalendarDate } from '../../../domain/calendarDate';
import { getFiscalReportDueDate } from '../../../domain/deadlineRules';
import { findFiledMark } from '../../../domain/filing';
import { getNextPeriodEnd, getPreviousPeriodEnd } from '../../../domain/fiscalPeriods';
import { countDroppedPeriods, listFirstPeriodChoices, type TrackingPlan } from '../../../domain/trackingPlan';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import { formatDueDate, formatFiscalPeriod } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';

interface FirstReportFieldProps {
  plan: TrackingPlan;
  licenseDate: CalendarDate;
  storedCase: ClientCase | undefined;
  onChange: (periodEnd: CalendarDate) => void;
}

export function FirstReportField({
  plan: { tracking, isReset },
  licenseDate,
  storedCase,
  onChange,
}: FirstReportFieldProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const periodEnd = tracking.firstTrackedPeriodEnd;
  if (periodEnd === null) return null;

  const storedPeriodEnd = isReset ? null : (storedCase?.client.firstTrackedPeriodEnd ?? null);
  const filedMark = storedCase && findFiledMark(storedCase, { kind: 'fiscal', periodKey: periodEnd });
  const droppedCount = storedCase && !isReset ? countDroppedPeriods(storedCase, tracking, today) : 0;
  return (
    <>
      <Field
        label={t('clientEditor.firstReport')}
        hint={isReset && periodEnd < licenseDate ? t('clientEditor.periodBeforeLicense') : undefined}
      >
        <SelectBox
          label={t('clientEditor.firstReport')}
          options={listFirstPeriodChoices(tracking, storedPeriodEnd, today)}
          value={periodEnd}
          getOptionLabel={(option) => formatFiscalPeriod(locale, option, today)}
          getOptionDetail={(option) => formatDueDate(locale, getFiscalReportDueDate(option))}
          onChange={onChange}
        />
      </Field>
      <DuePreview dueDate={getFiscalReportDueDate(periodEnd)} filedOn={filedMark?.filedOn} />
      {!filedMark && periodEnd === getPreviousPeriodEnd(tracking, today) && (
        <Button
          variant="secondary"
          label={t('clientEditor.skipReport')}
          onPress={() => onChange(getNextPeriodEnd(tracking, today))}
        />
      )}
      {droppedCount > 0 && (
        <Notice tone="warning" message={t('clientEditor.droppedReports', { count: droppedCount })} />
      )}
    </>
  );
}
