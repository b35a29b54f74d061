import type { ReactNode } from 'react';

import { useLocale } from '../../i18n/LocaleContext';
import { DividedRows } from '../primitives/Card';
import { ListRow } from '../primitives/ListRow';

interface RegisterActionRowsProps {
  onSelect: (routeName: 'ImportPaste' | 'RegisterExport') => void;
}

export function RegisterActionRows({ onSelect }: RegisterActionRowsProps): ReactNode {
  const { t } = useLocale();
  return (
    <DividedRows>
      <ListRow
        icon="clipboard-outline"
        title={t('clientImport.settingsAction')}
        onPress={() => onSelect('ImportPaste')}
      />
      <ListRow
        icon="share-outline"
        title={t('registerExport.action')}
        onPress={() => onSelect('RegisterExport')}
      />
    </DividedRows>
  );
}
