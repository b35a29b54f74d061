import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { searchClientCases } from '../../domain/clientSearch';
import type { Client } from '../../domain/types';
import { useClientCase, useClientCases } from '../../hooks/useAppStore';
import { useRecordId } from '../../hooks/useRecordId';
import { useLocale } from '../../i18n/LocaleContext';
import { useAppNavigation } from '../../navigation/routes';
import { OptionRow } from '../fields/OptionRow';
import { SearchBox } from '../fields/SearchBox';
import { Sheet } from '../layout/Sheet';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { TwoColumns } from '../primitives/TwoColumns';

interface ClientPickerSheetProps {
  /** Null marks "No client" as selected; undefined marks nothing. */
  selectedClientId?: string | null;
  onSelect: (client: Client) => void;
  /** Offers "No client" when given. */
  onSelectNone?: () => void;
  onDismiss: () => void;
}

export function ClientPickerSheet({
  selectedClientId,
  onSelect,
  onSelectNone,
  onDismiss,
}: ClientPickerSheetProps): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const clientCases = useClientCases();
  const [query, setQuery] = useState('');
  const isFocused = useIsFocused();
  const newClientId = useRecordId();
  const newClient = useClientCase(newClientId)?.client;

  function dismissAndRun(callback: () => void): void {
    onDismiss();
    callback();
  }

  const selectNewClient = useEffectEvent((client: Client) => dismissAndRun(() => onSelect(client)));

  useEffect(() => {
    if (isFocused && newClient) selectNewClient(newClient);
  }, [isFocused, newClient]);

  // A sheet is drawn above every screen, so it is hidden while the form for the new client is open.
  if (!isFocused) return null;

  return (
    <Sheet
      title={t('clientList.chooseClient')}
      layout="fill"
      onDismiss={onDismiss}
      footer={
        <TwoColumns>
          <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
          <Button
            variant="secondary"
            icon="add"
            label={t('clientList.add')}
            onPress={() =>
              navigation.navigate('ClientEditor', {
                pickerRequest: { clientId: newClientId, tradeName: query },
              })
            }
          />
        </TwoColumns>
      }
    >
      <SearchBox query={query} onChangeQuery={setQuery} />
      <FlashList
        data={searchClientCases(clientCases, query)}
        keyExtractor={({ client }) => client.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          onSelectNone && (
            <OptionRow
              label={t('clientList.noClient')}
              isSelected={selectedClientId === null}
              onPress={() => dismissAndRun(onSelectNone)}
            />
          )
        }
        ListEmptyComponent={
          <Text className="py-8 text-center text-muted">
            {t(clientCases.length === 0 ? 'clientList.emptyTitle' : 'clientList.noMatchTitle')}
          </Text>
        }
        renderItem={({ item: { client } }) => (
          <OptionRow
            label={client.tradeName}
            detail={client.licenseNumber}
            isSelected={client.id === selectedClientId}
            onPress={() => dismissAndRun(() => onSelect(client))}
          />
        )}
      />
    </Sheet>
  );
}
