import type { ReactNode } from 'react';

import { DuePreview } from '../../../components/deadlines/DuePreview';
import { DateField } from '../../../components/fields/DateField';
import { AuthoritySegments, LicenseTypeSegments } from '../../../components/fields/TermSegments';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/primitives/Card';
import { Notice } from '../../../components/primitives/Notice';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { ClientDraft } from '../../../domain/clientDraft';
import { getExpiryDate, getRenewalDueDate } from '../../../domain/deadlineRules';
import { getLicenseTerm, replaceClient } from '../../../domain/renewal';
import type { ClientCase } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';
import { TradesField } from './TradesField';

interface LicenseCardProps {
  form: Form<ClientDraft>;
  storedCase: ClientCase | undefined;
}

function RenewalPreview({
  licenseDate,
  storedCase,
}: {
  licenseDate: CalendarDate;
  storedCase: ClientCase | undefined;
}): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const editedCase = storedCase && replaceClient(storedCase, { ...storedCase.client, licenseDate });
  if (editedCase && getLicenseTerm(editedCase)?.renewalFiledOn) {
    return <Notice tone="info" message={t('clientProfile.awaitingLicenseDate')} />;
  }
  const expiryDate = getExpiryDate(licenseDate);
  return (
    <DuePreview
      subject={t('clientEditor.renewalPreview', { date: formatCalendarDate(expiryDate) })}
      dueDate={getRenewalDueDate(expiryDate)}
    />
  );
}

export function LicenseCard({ form, storedCase }: LicenseCardProps): ReactNode {
  const { t } = useLocale();
  const { draft, errors, updateDraft } = form;
  return (
    <Card>
      <TextField
        label={t('field.licenseNumber')}
        placeholder={t('clientEditor.licenseNumberExample')}
        initialText={draft.licenseNumber}
        error={errors.licenseNumber}
        onChangeText={(licenseNumber) => updateDraft({ licenseNumber })}
      />
      <TwoColumns>
        <AuthoritySegments value={draft.authority} onChange={(authority) => updateDraft({ authority })} />
        <LicenseTypeSegments
          value={draft.licenseType}
          onChange={(licenseType) => updateDraft({ licenseType })}
        />
      </TwoColumns>
      <TradesField tradeIds={draft.trades} onChange={(trades) => updateDraft({ trades })} />
      <DateField
        label={t('field.licenseDate')}
        hint={t('clientEditor.licenseDateHint')}
        showsEra
        value={draft.licenseDate}
        onChange={(licenseDate) => updateDraft({ licenseDate })}
        onClear={() => updateDraft({ licenseDate: null })}
      />
      {draft.licenseDate !== null && (
        <RenewalPreview licenseDate={draft.licenseDate} storedCase={storedCase} />
      )}
      {draft.licenseDate === null && storedCase?.client.licenseDate ? (
        <Notice tone="warning" message={t('clientProfile.noLicenseDate')} />
      ) : null}
    </Card>
  );
}
