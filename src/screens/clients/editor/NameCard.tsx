import type { ReactNode } from 'react';

import { RadioGroup } from '../../../components/fields/RadioGroup';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/primitives/Card';
import { Notice } from '../../../components/primitives/Notice';
import type { ClientDraft } from '../../../domain/clientDraft';
import { hasDuplicateName } from '../../../domain/clientSearch';
import { CLIENT_STATUSES } from '../../../domain/types';
import { useClientCases } from '../../../hooks/useAppStore';
import type { Form } from '../../../hooks/useForm';
import { useLocale } from '../../../i18n/LocaleContext';

export function NameCard({ form, clientId }: { form: Form<ClientDraft>; clientId: string }): ReactNode {
  const { t } = useLocale();
  const clientCases = useClientCases();
  const { draft, errors, updateDraft } = form;
  return (
    <Card>
      <TextField
        label={t('field.tradeName')}
        isRequired
        initialText={draft.tradeName}
        error={errors.tradeName}
        onChangeText={(tradeName) => updateDraft({ tradeName })}
      />
      {hasDuplicateName(clientCases, clientId, draft.tradeName) && (
        <Notice tone="info" message={t('clientEditor.duplicateName')} />
      )}
      <RadioGroup
        variant="segments"
        label={t('field.status')}
        options={CLIENT_STATUSES}
        value={draft.status}
        getOptionLabel={(status) => t(`status.${status}`)}
        onChange={(status) => updateDraft({ status })}
      />
    </Card>
  );
}
