import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/LocaleContext';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../primitives/Button';

export function AddClientButton(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Button icon="add" label={t('clientList.add')} onPress={() => navigation.navigate('ClientEditor', {})} />
  );
}
