import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FAB } from 'react-native-paper';

import { Icon } from '../../../components/primitives/Icon';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';

const DIAMETER = 60;

export function AddClientFab(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) return null;

  return (
    <FAB
      accessibilityLabel={t('clientList.add')}
      icon={({ size }) => <Icon name="add" color="onPrimary" size={size} />}
      animated={false}
      customSize={DIAMETER}
      onPress={() => navigation.navigate('ClientEditor', {})}
      style={{ alignSelf: 'flex-end', marginBottom: 16, borderRadius: DIAMETER / 2 }}
    />
  );
}
