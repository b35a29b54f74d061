import { type ReactNode, useState } from 'react';

import { DeleteButton } from '../../../components/DeleteButton';
import { DeletedRecordScreen } from '../../../components/DeletedRecordScreen';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/primitives/Button';
import { SplitRow } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { WriteError } from '../../../components/WriteError';
import {
  buildQuoteFields,
  createQuoteDraft,
  getDraftTotals,
  restoreQuoteDraft,
  validateQuoteDraft,
} from '../../../domain/quoteDraft';
import { useActions, useAppStore, useClientCase } from '../../../hooks/useAppStore';
import { useForm } from '../../../hooks/useForm';
import { useServices } from '../../../hooks/useServices';
import { useShare } from '../../../hooks/useShare';
import { useWrite } from '../../../hooks/useWrite';
import { NO_VALUE } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatYen } from '../../../i18n/numberFormats';
import { formatQuoteText } from '../../../i18n/quoteText';
import type { RouteProps } from '../../../navigation/routes';
import { BAR_MAX_FONT_SCALE } from '../../../theme/tokens';
import { OfficeFeesCard } from './OfficeFeesCard';
import { StatutoryFeeCards } from './StatutoryFeeCards';

export function QuoteEditorScreen({ route }: RouteProps<'QuoteEditor'>): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { saveQuote, deleteQuote, showSnackbar } = useActions();
  const shareText = useShare();
  const write = useWrite();

  const { createId } = useServices();
  const [quoteId, setQuoteId] = useState(() => route.params.quoteId ?? createId());
  const storedQuote = useAppStore((state) => state.records.quotes.find(({ id }) => id === quoteId));
  const feeDefaults = useAppStore((state) => state.records.feeDefaults);
  const initialClient = useClientCase(route.params.clientId)?.client;
  const form = useForm(
    () => (storedQuote ? restoreQuoteDraft(storedQuote) : createQuoteDraft(initialClient, feeDefaults)),
    validateQuoteDraft,
  );
  const { draft } = form;
  const client = useClientCase(draft.clientId)?.client;
  const isDeleted = route.params.quoteId !== undefined && !storedQuote;
  const { discardSheet, leaveScreen } = useDiscardGuard(form.isDirty && !isDeleted);
  if (isDeleted) return <DeletedRecordScreen title={t('quote.title')} />;

  const totals = getDraftTotals(draft);

  function saveDraft(onSaved?: () => void): void {
    // A quote for another client is a new quote. The one that is stored for the first client remains.
    const savedId = storedQuote?.clientId && storedQuote.clientId !== client?.id ? createId() : quoteId;
    write.submitAction(
      // The draft's client may have been deleted from another tab.
      () => saveQuote(savedId, { ...buildQuoteFields(draft), clientId: client?.id ?? null }),
      () => {
        setQuoteId(savedId);
        form.markSaved(draft);
        onSaved?.();
      },
    );
  }

  function handleSave(): void {
    if (form.checkValidity()) saveDraft(() => showSnackbar(t('quote.saved')));
  }

  function handleShare(): void {
    if (!form.checkValidity()) return;
    saveDraft();
    shareText(formatQuoteText(locale, buildQuoteFields(draft), client?.tradeName));
  }

  return (
    <Screen
      header={<PageHeader title={t('quote.title')} />}
      footer={
        <>
          {write.hasFailed && <WriteError />}
          <SplitRow>
            <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="font-strong">
              {t('quote.total')}
            </Text>
            <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="font-strong text-display text-title">
              {totals ? formatYen(totals.totalYen) : NO_VALUE}
            </Text>
          </SplitRow>
          <TwoColumns>
            <Button
              variant="secondary"
              label={t('common.save')}
              isBusy={write.isSubmitting}
              onPress={handleSave}
            />
            <Button icon="share-outline" label={t('common.share')} onPress={handleShare} />
          </TwoColumns>
        </>
      }
    >
      <ScrollBody failedValidationCount={form.failedValidationCount}>
        <StatutoryFeeCards form={form} client={client} />
        <OfficeFeesCard form={form} taxYen={totals?.taxYen} />
        {storedQuote && (
          <DeleteButton messageSection="quote" action={() => deleteQuote(quoteId)} onDeleted={leaveScreen} />
        )}
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
