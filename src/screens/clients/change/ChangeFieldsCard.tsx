import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DuePreview } from '../../../components/deadlines/DuePreview';
import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { RadioGroup } from '../../../components/fields/RadioGroup';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/primitives/Card';
import { Text } from '../../../components/primitives/Text';
import { CHANGE_CATALOG } from '../../../domain/catalog';
import { type ChangeDraft, resolveChangeDraft } from '../../../domain/changeDraft';
import { getChangeNoticeDueDate } from '../../../domain/deadlineRules';
import { CHANGE_CATEGORIES, FILING_WINDOWS } from '../../../domain/types';
import { useToday } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { joinDetails } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';

export function ChangeFieldsCard({ form }: { form: Form<ChangeDraft> }): ReactNode {
  const { t, language } = useLocale();
  const today = useToday();
  const { draft, errors, updateDraft } = form;
  const change = resolveChangeDraft(draft, today);
  const { note, formNumber, legalBasis } = CHANGE_CATALOG[draft.category];

  return (
    <Card>
      <Field
        label={t('change.category')}
        hint={joinDetails([formNumber?.[language], legalBasis?.[language]])}
      >
        <RadioGroup
          variant="chips"
          label={t('change.category')}
          options={CHANGE_CATEGORIES}
          value={draft.category}
          getOptionLabel={(category) => CHANGE_CATALOG[category].label[language]}
          onChange={(category) => updateDraft({ category })}
        />
        {note && <Text className="text-secondary">{note[language]}</Text>}
      </Field>
      <TextField
        label={t('change.description')}
        initialText={draft.description}
        error={errors.description}
        onChangeText={(description) => updateDraft({ description })}
      />
      <DateField
        label={t('change.changeDate')}
        value={change.changeDate}
        onChange={(selectedChangeDate) => updateDraft({ selectedChangeDate })}
      />
      <Field label={t('change.window')}>
        <RadioGroup
          variant="segments"
          label={t('change.window')}
          options={FILING_WINDOWS}
          value={change.window}
          getOptionLabel={(option) => t(`filingWindow.${option}`)}
          onChange={(selectedWindow) => updateDraft({ selectedWindow })}
        />
      </Field>
      <DuePreview
        dueDate={getChangeNoticeDueDate(change.changeDate, change.window)}
        filedOn={change.filedOn}
      />
      <View className="-my-2">
        <CheckboxRow
          label={t('filing.filed')}
          isChecked={draft.isFiled}
          onToggle={() => updateDraft({ isFiled: !draft.isFiled })}
        />
      </View>
      {draft.isFiled && (
        <DateField
          label={t('field.filedOn')}
          value={change.filedOn}
          maximumDate={today}
          error={errors.filedOn}
          onChange={(selectedFiledOn) => updateDraft({ selectedFiledOn })}
        />
      )}
    </Card>
  );
}
