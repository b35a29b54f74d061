import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';
import { useLocale } from '../../../i18n/LocaleContext';
import { PAGE_COLUMN_STYLE } from '../../../theme/tokens';

export function ReferenceBanner(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="bg-primaryTint">
      <View className="flex-row items-center gap-1.5 py-2.5" style={PAGE_COLUMN_STYLE}>
        <Icon name="information-circle" color="primaryText" size={18} />
        <Text className="flex-1 font-strong text-caption text-primaryText">{t('selfCheck.banner')}</Text>
      </View>
    </View>
  );
}
