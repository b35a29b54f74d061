import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineField } from '../../../components/fields/InlineField';
import { Card } from '../../../components/primitives/Card';
import { Icon } from '../../../components/primitives/Icon';
import { Notice } from '../../../components/primitives/Notice';
import { Text } from '../../../components/primitives/Text';
import type { CalendarDate } from '../../../domain/calendarDate';
import { getStep } from '../../../domain/schedule';
import { buildScheduleFields, type ScheduleDraft } from '../../../domain/scheduleDraft';
import { SCHEDULE_STEP_NAMES, type ScheduleStep, type ScheduleStepName } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { formatClosedDayHint, NO_VALUE } from '../../../i18n/labels';
import type { Locale } from '../../../i18n/locale';
import { useLocale } from '../../../i18n/LocaleContext';
import { mergeClassNames } from '../../../theme/mergeClassNames';
import { DayCountBox } from './DayCountBox';

interface StepRowProps {
  form: Form<ScheduleDraft>;
  name: ScheduleStepName;
  stepNumber: number;
  /** Undefined while any length is invalid. */
  step: ScheduleStep | undefined;
}

function formatStepDates(locale: Locale, { start, end }: ScheduleStep, today: CalendarDate): string {
  if (start === end) return locale.formatWeekdayDate(start, today);
  return locale.t('schedule.dateRange', {
    start: locale.formatCalendarDate(start, today),
    end: locale.formatCalendarDate(end, today),
  });
}

function StepRow({ form, name, stepNumber, step }: StepRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const isLast = name === 'notice';
  const label = t(`scheduleStep.${name}`);
  const error = form.errors[name];
  const closedDayHint = step?.name === 'application' ? formatClosedDayHint(locale, step.end, today) : null;
  return (
    <View className="flex-row gap-3">
      <View aria-hidden className="items-center pt-2.5">
        <View
          className={mergeClassNames(
            'h-7 w-7 items-center justify-center rounded-full',
            isLast ? 'bg-primary' : 'bg-primaryTint',
          )}
        >
          {isLast ? (
            <Icon name="flag" color="onPrimary" size={14} />
          ) : (
            <Text allowFontScaling={false} className="font-strong text-secondary text-primaryText">
              {stepNumber}
            </Text>
          )}
        </View>
        {!isLast && <View className="-mb-2.5 w-0.5 flex-1 bg-primaryTint" />}
      </View>
      <View className="flex-1 gap-1 pb-1.5">
        <InlineField
          label={label}
          detail={step ? formatStepDates(locale, step, today) : NO_VALUE}
          error={error}
        >
          <DayCountBox form={form} stepName={name} label={t('schedule.stepLength', { step: label })} />
        </InlineField>
        {closedDayHint ? <Notice tone="warning" message={closedDayHint} /> : null}
      </View>
    </View>
  );
}

export function ScheduleStepsCard({ form }: { form: Form<ScheduleDraft> }): ReactNode {
  const { t, formatWeekdayDate } = useLocale();
  const today = useToday();
  const steps =
    Object.keys(form.errors).length === 0 ? buildScheduleFields(form.draft, today).steps : undefined;
  return (
    <Card className="gap-2 pb-2">
      <View>
        <Text className="text-secondary text-muted">{t('schedule.noticeExpected')}</Text>
        <Text className="font-strong text-display text-title">
          {steps ? formatWeekdayDate(getStep(steps, 'notice').end) : NO_VALUE}
        </Text>
      </View>
      <View>
        {SCHEDULE_STEP_NAMES.map((name, index) => (
          <StepRow key={name} form={form} name={name} stepNumber={index + 1} step={steps?.[index]} />
        ))}
      </View>
    </Card>
  );
}
