import type { ReactNode } from 'react';

import { RegisterActionRows } from '../../../components/clients/RegisterActionRows';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TabHeader } from '../../../components/layout/TabHeader';
import { Button } from '../../../components/primitives/Button';
import { RowsCard } from '../../../components/primitives/Card';
import { GroupHeading } from '../../../components/primitives/Headings';
import { ListRow } from '../../../components/primitives/ListRow';
import { Text } from '../../../components/primitives/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { APP_VERSION } from '../about/appVersion';
import { DeleteAllSheet } from './DeleteAllSheet';
import { LanguageRow } from './LanguageRow';
import { RecordCounts } from './RecordCounts';

export function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const deleteSheet = useDisclosure();
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} subtitle={t('settings.subtitle')} />}>
      <ScrollBody>
        <GroupHeading title={t('settings.storedData')} />
        <RowsCard>
          <RecordCounts />
          <RegisterActionRows onSelect={(routeName) => navigation.navigate(routeName)} />
        </RowsCard>
        <GroupHeading title={t('settings.preferences')} />
        <RowsCard>
          <ListRow
            icon="cash-outline"
            title={t('feeDefaults.title')}
            onPress={() => navigation.navigate('FeeDefaults')}
          />
          <LanguageRow />
        </RowsCard>
        <GroupHeading title={t('settings.about')} />
        <RowsCard>
          <ListRow
            icon="information-circle-outline"
            title={t('disclaimer.title')}
            onPress={() => navigation.navigate('Disclaimer')}
          />
          <ListRow
            icon="ribbon-outline"
            title={t('appInfo.title')}
            accessory={<Text className="text-muted">{APP_VERSION}</Text>}
            onPress={() => navigation.navigate('AppInfo')}
          />
        </RowsCard>
        <RowsCard>
          <Button
            variant="destructiveLink"
            icon="trash-outline"
            label={t('deleteAll.action')}
            onPress={deleteSheet.open}
            className="min-h-12 justify-start"
          />
        </RowsCard>
      </ScrollBody>
      {deleteSheet.isOpen && <DeleteAllSheet onDismiss={deleteSheet.close} />}
    </Screen>
  );
}
