import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../../components/fields/FieldError';
import { InlineField } from '../../../components/fields/InlineField';
import { NumberBox, YenBox } from '../../../components/fields/NumberBox';
import { TextBox } from '../../../components/fields/TextField';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { IconButton } from '../../../components/primitives/IconButton';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { removeById, upsertById } from '../../../domain/collections';
import { createOfficeLine, type OfficeLineDraft, type QuoteDraft } from '../../../domain/quoteDraft';
import type { Form } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { NO_VALUE } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatYen } from '../../../i18n/numberFormats';

interface OfficeLineRowProps {
  form: Form<QuoteDraft>;
  line: OfficeLineDraft;
  index: number;
}

function OfficeLineRow({ form: { draft, errors, updateDraft }, line, index }: OfficeLineRowProps): ReactNode {
  const { t } = useLocale();
  const lineNumber = index + 1;
  const labelError = errors[`officeLines.${index}.label`];
  const amountError = errors[`officeLines.${index}.amount`];

  function updateLine(patch: Partial<OfficeLineDraft>): void {
    updateDraft({ officeLines: upsertById(draft.officeLines, { ...line, ...patch }) });
  }

  return (
    <View className="gap-1">
      <View className="-ml-2.5 flex-row flex-wrap items-center justify-end gap-2">
        <View className="grow basis-44 flex-row items-center">
          <IconButton
            icon="remove-circle-outline"
            label={t('common.removeItem', { label: t('quote.line', { lineNumber }) })}
            onPress={() => updateDraft({ officeLines: removeById(draft.officeLines, line.id) })}
          />
          <View className="flex-1">
            <TextBox
              label={t('quote.lineLabel', { lineNumber })}
              placeholder={t('quote.officeFee')}
              initialText={line.label}
              isInvalid={labelError !== undefined}
              onChangeText={(label) => updateLine({ label })}
            />
          </View>
        </View>
        <YenBox
          label={t('quote.lineAmount', { lineNumber })}
          text={line.amount}
          isInvalid={amountError !== undefined}
          onChangeText={(amount) => updateLine({ amount })}
        />
      </View>
      {labelError && <FieldError code={labelError} />}
      {amountError && <FieldError code={amountError} />}
    </View>
  );
}

export function OfficeFeesCard({
  form,
  taxYen,
}: {
  form: Form<QuoteDraft>;
  taxYen: number | undefined;
}): ReactNode {
  const { t } = useLocale();
  const { createId } = useServices();
  const { draft, errors, updateDraft } = form;
  return (
    <Card className="gap-2 pt-1">
      <SplitRow>
        <CardTitle title={t('quote.officeFees')} />
        <Button
          variant="link"
          icon="add"
          label={t('quote.addLine')}
          onPress={() => updateDraft({ officeLines: [...draft.officeLines, createOfficeLine(createId())] })}
        />
      </SplitRow>
      {draft.officeLines.map((line, index) => (
        <OfficeLineRow key={line.id} form={form} line={line} index={index} />
      ))}
      <InlineField
        label={t('quote.tax')}
        detail={taxYen === undefined ? NO_VALUE : t('quote.taxAmount', { amount: formatYen(taxYen) })}
        error={errors.taxRate}
      >
        <NumberBox
          label={t('quote.tax')}
          text={draft.taxRate}
          unit="%"
          inputMode="decimal"
          isInvalid={errors.taxRate !== undefined}
          onChangeText={(taxRate) => updateDraft({ taxRate })}
          className="min-w-[116px]"
        />
      </InlineField>
    </Card>
  );
}
