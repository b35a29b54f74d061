import type { ReactNode } from 'react';

import type { Client } from '../../domain/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useLocale } from '../../i18n/LocaleContext';
import { Field } from '../fields/Field';
import { PickerBox } from '../fields/PickerBox';
import { ClientPickerSheet } from './ClientPickerSheet';

interface ClientFieldProps {
  client: Client | undefined;
  onChange: (client: Client | undefined) => void;
}

/** Selects a client, or none. */
export function ClientField({ client, onChange }: ClientFieldProps): ReactNode {
  const { t } = useLocale();
  const sheet = useDisclosure();
  return (
    <Field label={t('field.client')}>
      <PickerBox
        label={t('field.client')}
        valueText={client?.tradeName}
        placeholder={t('clientList.noClient')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ClientPickerSheet
          selectedClientId={client?.id ?? null}
          onSelect={onChange}
          onSelectNone={() => onChange(undefined)}
          onDismiss={sheet.close}
        />
      )}
    </Field>
  );
}
