import type { ReactNode } from 'react';

import { ClientField } from '../../../components/clients/ClientField';
import { InlineField } from '../../../components/fields/InlineField';
import { YenBox } from '../../../components/fields/NumberBox';
import { AuthoritySegments, ProcedureSegments } from '../../../components/fields/TermSegments';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { getDefaultFeeYen, getFeeKey } from '../../../domain/feeDefaults';
import type { QuoteDraft } from '../../../domain/quoteDraft';
import type { Authority, Client, Procedure } from '../../../domain/types';
import { useAppStore } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatYen } from '../../../i18n/numberFormats';

/** The choices that select a statutory fee, and the editable fee that they prefill. */
export function StatutoryFeeCards({
  form,
  client,
}: {
  form: Form<QuoteDraft>;
  client: Client | undefined;
}): ReactNode {
  const { t } = useLocale();
  const feeDefaults = useAppStore((state) => state.records.feeDefaults);
  const { draft, errors, updateDraft } = form;
  const defaultFeeYen = getDefaultFeeYen(feeDefaults, getFeeKey(draft.authority, draft.procedure));

  function selectFee(authority: Authority, procedure: Procedure): void {
    if (authority === draft.authority && procedure === draft.procedure) return;
    const feeYen = getDefaultFeeYen(feeDefaults, getFeeKey(authority, procedure));
    updateDraft({ authority, procedure, statutoryAmount: String(feeYen) });
  }

  function handleClientChange(selectedClient: Client | undefined): void {
    updateDraft({ clientId: selectedClient?.id ?? null });
    // Prefilling the authority would replace a fee that the user has typed.
    if (selectedClient && draft.statutoryAmount === String(defaultFeeYen))
      selectFee(selectedClient.authority, draft.procedure);
  }

  return (
    <>
      <Card>
        <ClientField client={client} onChange={handleClientChange} />
        <AuthoritySegments
          value={draft.authority}
          onChange={(authority) => selectFee(authority, draft.procedure)}
        />
        <ProcedureSegments
          value={draft.procedure}
          onChange={(procedure) => selectFee(draft.authority, procedure)}
        />
      </Card>
      <Card className="gap-1 pt-1">
        <SplitRow>
          <CardTitle title={t('quote.statutoryFee')} />
          <Button
            variant="link"
            label={t('quote.resetDefaults')}
            onPress={() => updateDraft({ statutoryAmount: String(defaultFeeYen) })}
          />
        </SplitRow>
        <InlineField
          label={t(`procedure.${draft.procedure}`)}
          detail={t('quote.defaultAmount', { amount: formatYen(defaultFeeYen) })}
          error={errors.statutoryAmount}
        >
          <YenBox
            label={t('quote.statutoryFee')}
            text={draft.statutoryAmount}
            isInvalid={errors.statutoryAmount !== undefined}
            onChangeText={(statutoryAmount) => updateDraft({ statutoryAmount })}
          />
        </InlineField>
        <Text className="pt-1.5 text-caption text-muted">{t('quote.bothTypesHint')}</Text>
      </Card>
    </>
  );
}
