import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionSheet } from '../../../components/fields/OptionSheet';
import { ListRow } from '../../../components/primitives/ListRow';
import { Text } from '../../../components/primitives/Text';
import { WriteError } from '../../../components/WriteError';
import { LANGUAGES, type LanguageSetting } from '../../../domain/types';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useWrite } from '../../../hooks/useWrite';
import { useLocale } from '../../../i18n/LocaleContext';

const LANGUAGE_SETTINGS: readonly LanguageSetting[] = ['device', ...LANGUAGES];

export function LanguageRow(): ReactNode {
  const { t } = useLocale();
  const { saveLanguage } = useActions();
  const setting = useAppStore((state) => state.records.appMeta.language);
  const sheet = useDisclosure();
  const write = useWrite();
  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        accessory={<Text className="shrink text-muted">{t(`language.${setting}`)}</Text>}
        onPress={sheet.open}
      />
      {write.hasFailed && (
        <View className="pb-3">
          <WriteError />
        </View>
      )}
      {sheet.isOpen && (
        <OptionSheet
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS}
          value={setting}
          getOptionLabel={(option) => t(`language.${option}`)}
          onChange={(option) => write.runAction(() => saveLanguage(option))}
          onDismiss={sheet.close}
        />
      )}
    </>
  );
}
