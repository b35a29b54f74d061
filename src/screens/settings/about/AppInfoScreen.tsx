import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppLogo } from '../../../components/AppLogo';
import { PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Sheet } from '../../../components/layout/Sheet';
import { Card, RowsCard } from '../../../components/primitives/Card';
import { ListRow } from '../../../components/primitives/ListRow';
import { LabeledValue } from '../../../components/primitives/SplitRow';
import { Text } from '../../../components/primitives/Text';
import { CATALOG_COMPILED_ON } from '../../../domain/catalog';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';
import { APP_VERSION } from './appVersion';
import fontLicenseParagraphs from './fontLicense.json';

export function AppInfoScreen(): ReactNode {
  const { t, formatCalendarDate } = useLocale();
  const licenseSheet = useDisclosure();
  return (
    <Screen header={<PageHeader title={t('appInfo.title')} />}>
      <ScrollBody>
        <View className="items-center py-4">
          <AppLogo />
          <Text className="pt-2 font-strong text-heading text-title">{t('common.appName')}</Text>
          <Text className="text-center text-secondary text-muted">{t('common.tagline')}</Text>
        </View>
        <Card>
          <LabeledValue label={t('appInfo.version')} value={APP_VERSION} />
          <LabeledValue label={t('appInfo.legalContent')} value={formatCalendarDate(CATALOG_COMPILED_ON)} />
          <Text className="text-secondary text-muted">{t('appInfo.provenance')}</Text>
        </Card>
        <RowsCard>
          <ListRow
            icon="text-outline"
            title={t('appInfo.fontLicenseTitle')}
            detail={t('appInfo.fontLicense')}
            onPress={licenseSheet.open}
          />
        </RowsCard>
      </ScrollBody>
      {licenseSheet.isOpen && (
        <Sheet title={t('appInfo.fontLicenseTitle')} onDismiss={licenseSheet.close}>
          <Text className="text-secondary">{fontLicenseParagraphs.join('\n\n')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
