import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Sheet } from '../../../components/layout/Sheet';
import { ListRow } from '../../../components/primitives/ListRow';
import { Notice } from '../../../components/primitives/Notice';
import { PagedRows } from '../../../components/primitives/PagedRows';
import { Text } from '../../../components/primitives/Text';
import { getAttentionReason } from '../../../domain/renewal';
import { useClientCases, useToday } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

const REASON_KEYS = {
  licenseDateOutdated: 'clientProfile.awaitingLicenseDate',
  licenseDateMissing: 'clientProfile.noLicenseDate',
} as const;

/** Counts and links the clients whose next renewal cannot appear until a license date is entered. */
export function AttentionNotice(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const today = useToday();
  const sheet = useDisclosure();
  const items = useClientCases().flatMap((clientCase) => {
    const reason = getAttentionReason(clientCase, today);
    return reason ? [{ id: clientCase.client.id, tradeName: clientCase.client.tradeName, reason }] : [];
  });
  if (items.length === 0) return null;

  function openClient(clientId: string): void {
    sheet.close();
    navigation.navigate('ClientProfile', { clientId });
  }

  return (
    <>
      <Pressable role="button" onPress={sheet.open} className="pb-2 active:opacity-70">
        <Notice tone="warning" hasChevron message={t('deadlineList.attention', { count: items.length })} />
      </Pressable>
      {sheet.isOpen && (
        <Sheet title={t('deadlineList.attentionTitle')} onDismiss={sheet.close}>
          <Text className="text-muted">{t('deadlineList.attentionMessage')}</Text>
          <PagedRows
            items={items}
            renderRow={({ id, tradeName, reason }) => (
              <ListRow title={tradeName} detail={t(REASON_KEYS[reason])} onPress={() => openClient(id)} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
