import type { ReactNode } from 'react';

import { DateField } from '../../../components/fields/DateField';
import { AuthoritySegments, LicenseTypeSegments } from '../../../components/fields/TermSegments';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/primitives/Card';
import { TwoColumns } from '../../../components/primitives/TwoColumns';
import type { ClientDraft } from '../../../domain/clientDraft';
import type { ClientCase } from '../../../domain/types';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';
import { RenewalPreview } from './RenewalPreview';
import { TradesField } from './TradesField';

interface LicenseCardProps {
  form: Form<ClientDraft>;
  storedCase: ClientCase | undefined;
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
      <RenewalPreview form={form} storedCase={storedCase} />
    </Card>
  );
}
