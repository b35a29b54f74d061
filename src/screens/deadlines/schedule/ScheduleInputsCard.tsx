import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ClientField } from '../../../components/clients/ClientField';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { FieldError } from '../../../components/fields/FieldError';
import { AuthoritySegments } from '../../../components/fields/TermSegments';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import { assignScheduleClient, type ScheduleDraft } from '../../../domain/scheduleDraft';
import type { Client } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';
import { DayCountBox } from './DayCountBox';

export function ScheduleInputsCard({
  form,
  client,
}: {
  form: Form<ScheduleDraft>;
  client: Client | undefined;
}): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { draft, errors, updateDraft } = form;

  function handleGenerate(): void {
    if (!form.checkValidity()) return;
    Keyboard.dismiss();
    updateDraft({ isGenerated: true });
  }

  return (
    <Card>
      <ClientField
        client={client}
        onChange={(selectedClient) => updateDraft(assignScheduleClient(draft, selectedClient))}
      />
      <DateField
        label={t('schedule.baseDate')}
        value={draft.selectedBaseDate ?? today}
        onChange={(selectedBaseDate) => updateDraft({ selectedBaseDate })}
      />
      <TwoColumns>
        <Field label={t('field.authority')}>
          <AuthoritySegments
            value={draft.authority}
            onChange={(authority) => updateDraft({ authority, isAuthorityEdited: true })}
          />
        </Field>
        <Field label={t('schedule.processingDays')}>
          <DayCountBox form={form} stepName="processing" label={t('schedule.processingDays')} />
        </Field>
      </TwoColumns>
      {errors.processing && <FieldError code={errors.processing} />}
      {!draft.isGenerated && <Button label={t('schedule.generate')} onPress={handleGenerate} />}
    </Card>
  );
}
