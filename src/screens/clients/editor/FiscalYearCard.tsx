import type { ReactNode } from 'react';

import { Field } from '../../../components/fields/Field';
import { SelectBox } from '../../../components/fields/SelectBox';
import { Card } from '../../../components/primitives/Card';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import type { ClientDraft, FiscalDayChoice } from '../../../domain/clientDraft';
import { listIntegers } from '../../../domain/collections';
import { findFiledMark } from '../../../domain/filing';
import { planTracking } from '../../../domain/trackingPlan';
import type { ClientCase } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';
import { CarriedPeriodsField } from './CarriedPeriodsField';
import { FirstReportField } from './FirstReportField';

const MONTHS = listIntegers(1, 12);
const DAY_CHOICES: readonly FiscalDayChoice[] = ['endOfMonth', ...listIntegers(1, 31)];

interface FiscalYearCardProps {
  form: Form<ClientDraft>;
  storedCase: ClientCase | undefined;
}

export function FiscalYearCard({ form, storedCase }: FiscalYearCardProps): ReactNode {
  const { t, formatMonthName } = useLocale();
  const { draft, errors, updateDraft } = form;
  const plan = planTracking(draft, storedCase?.client, useToday());

  return (
    <Card>
      <Field label={t('field.fiscalYearEnd')} isRequired error={errors.fiscalYearEnd}>
        <TwoColumns>
          <SelectBox
            label={t('field.fiscalMonth')}
            placeholder={t('clientEditor.chooseMonth')}
            layout="wideCells"
            options={MONTHS}
            value={draft.fiscalEndMonth}
            getOptionLabel={formatMonthName}
            isInvalid={errors.fiscalYearEnd === 'fiscalMonthRequired'}
            onChange={(fiscalEndMonth) => updateDraft({ fiscalEndMonth, selectedFirstPeriodEnd: null })}
          />
          <SelectBox
            label={t('clientEditor.fiscalDay')}
            layout="narrowCells"
            options={DAY_CHOICES}
            value={draft.fiscalEndDay}
            getOptionLabel={(day) =>
              day === 'endOfMonth' ? t('clientEditor.endOfMonth') : t('clientEditor.dayOfMonth', { day })
            }
            isInvalid={errors.fiscalYearEnd === 'fiscalDayInvalid'}
            onChange={(fiscalEndDay) => updateDraft({ fiscalEndDay, selectedFirstPeriodEnd: null })}
          />
        </TwoColumns>
      </Field>
      {plan && draft.licenseDate !== null && (
        <FirstReportField
          plan={plan}
          licenseDate={draft.licenseDate}
          storedCase={storedCase}
          onChange={(selectedFirstPeriodEnd) => updateDraft({ selectedFirstPeriodEnd })}
        />
      )}
      {plan && storedCase && (
        <CarriedPeriodsField
          periodEnds={plan.carriedPeriodEnds.filter(
            (periodKey) => !findFiledMark(storedCase, { kind: 'fiscal', periodKey }),
          )}
          removedPeriodEnds={draft.removedPeriodEnds}
          onChange={(removedPeriodEnds) => updateDraft({ removedPeriodEnds })}
        />
      )}
    </Card>
  );
}
