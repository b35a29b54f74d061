import type { ReactNode } from 'react';

import { NumberBox } from '../../../components/fields/NumberBox';
import { getDayCountTexts, type ScheduleDraft } from '../../../domain/scheduleDraft';
import type { ScheduleStepName } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';

interface DayCountBoxProps {
  form: Form<ScheduleDraft>;
  stepName: ScheduleStepName;
  label: string;
}

export function DayCountBox({
  form: { draft, errors, updateDraft },
  stepName,
  label,
}: DayCountBoxProps): ReactNode {
  const { t } = useLocale();
  const text = getDayCountTexts(draft)[stepName];
  return (
    <NumberBox
      label={label}
      text={text}
      unit={t('schedule.dayUnit', { count: Number(text) })}
      isInvalid={errors[stepName] !== undefined}
      onChangeText={(typedText) =>
        updateDraft({ editedDayCounts: { ...draft.editedDayCounts, [stepName]: typedText } })
      }
    />
  );
}
