import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RegisterActionRows } from '../../../components/clients/RegisterActionRows';
import { Sheet } from '../../../components/layout/Sheet';
import { IconButton } from '../../../components/primitives/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

export function RegisterMenu(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  return (
    <View className="-mr-2">
      <IconButton
        icon="ellipsis-horizontal-circle-outline"
        color="onSolid"
        size={28}
        label={t('common.moreActions')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={t('common.moreActions')} onDismiss={sheet.close}>
          <RegisterActionRows
            onSelect={(routeName) => {
              sheet.close();
              navigation.navigate(routeName);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
