import type { ReactNode } from 'react';

import { InlineField } from '../../../components/fields/InlineField';
import { YenBox } from '../../../components/fields/NumberBox';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { CardTitle } from '../../../components/primitives/Headings';
import { Text } from '../../../components/primitives/Text';
import { SubmitButton } from '../../../components/SubmitButton';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { getFeeKey, STATUTORY_FEES_YEN } from '../../../domain/feeDefaults';
import { createFeeDraft, type FeeDraft, feeDraftSchema } from '../../../domain/feeDefaultsDraft';
import { AUTHORITIES, type Authority, PROCEDURES } from '../../../domain/types';
import { getFieldErrors } from '../../../domain/validation';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { type Form, useForm } from '../../../hooks/useForm';
import { useWrite } from '../../../hooks/useWrite';
import { joinDetails } from '../../../i18n/labels';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatYen } from '../../../i18n/numberFormats';

function AuthorityFeesCard({ form, authority }: { form: Form<FeeDraft>; authority: Authority }): ReactNode {
  const { t } = useLocale();
  return (
    <Card className="gap-2">
      <CardTitle title={t(`authority.${authority}`)} />
      {PROCEDURES.map((procedure) => {
        const feeKey = getFeeKey(authority, procedure);
        const error = form.errors[feeKey];
        return (
          <InlineField
            key={procedure}
            label={t(`procedure.${procedure}`)}
            detail={t('feeDefaults.standardAmount', { amount: formatYen(STATUTORY_FEES_YEN[feeKey]) })}
            error={error}
          >
            <YenBox
              label={joinDetails([t(`authority.${authority}`), t(`procedure.${procedure}`)])}
              text={form.draft[feeKey]}
              isInvalid={error !== undefined}
              onChangeText={(text) => form.updateDraft({ [feeKey]: text })}
            />
          </InlineField>
        );
      })}
    </Card>
  );
}

export function FeeDefaultsScreen(): ReactNode {
  const { t } = useLocale();
  const { saveFeeDefaults, showSnackbar } = useActions();
  const feeDefaults = useAppStore((state) => state.records.feeDefaults);
  const write = useWrite();
  const form = useForm(
    () => createFeeDraft(feeDefaults),
    (draft) => getFieldErrors(feeDraftSchema.safeParse(draft).error),
  );
  const { discardSheet, leaveScreen } = useDiscardGuard(form.isDirty);

  function handleSave(): void {
    if (!form.checkValidity()) return;
    write.submitAction(
      () => saveFeeDefaults(feeDraftSchema.parse(form.draft)),
      () => {
        showSnackbar(t('feeDefaults.saved'));
        leaveScreen();
      },
    );
  }

  return (
    <Screen
      header={<PageHeader title={t('feeDefaults.title')} leadingButton="close" />}
      footer={<SubmitButton label={t('common.save')} write={write} onPress={handleSave} />}
    >
      <ScrollBody failedValidationCount={form.failedValidationCount}>
        <Text className="px-0.5 text-secondary text-muted">{t('feeDefaults.hint')}</Text>
        {AUTHORITIES.map((authority) => (
          <AuthorityFeesCard key={authority} form={form} authority={authority} />
        ))}
        <Button
          variant="link"
          icon="refresh"
          label={t('feeDefaults.reset')}
          onPress={() => form.updateDraft(createFeeDraft([]))}
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
