import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { TextField } from '../../../components/fields/TextField';
import { HeaderTextButton, PageHeader } from '../../../components/layout/PageHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Button } from '../../../components/primitives/Button';
import { Card } from '../../../components/primitives/Card';
import { Notice } from '../../../components/primitives/Notice';
import { Text } from '../../../components/primitives/Text';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import {
  MAX_CHARACTER_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  splitTable,
  type TableRefusal,
} from '../../../domain/clientTable/splitTable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatInteger } from '../../../i18n/numberFormats';
import { useAppNavigation } from '../../../navigation/routes';
import { ExampleTable } from './ExampleTable';

function RefusalNotice({ refusal }: { refusal: TableRefusal }): ReactNode {
  const { t } = useLocale();
  const message = t(`importRefusal.${refusal.code}`, {
    rowNumber: refusal.rowNumber ?? 0,
    maxCharacterCount: formatInteger(MAX_CHARACTER_COUNT),
    maxRowCount: formatInteger(MAX_ROW_COUNT),
    maxColumnCount: formatInteger(MAX_COLUMN_COUNT),
  });
  useAnnouncement(message);
  return <Notice tone="error" message={message} />;
}

export function ImportPasteScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { setUiState } = useActions();
  const pastedText = useAppStore((state) => state.pastedText);
  const [refusal, setRefusal] = useState<TableRefusal | null>(null);
  const [inputKey, setInputKey] = useState(0);
  // The preview closes both screens once it has added the clients.
  const { discardSheet } = useDiscardGuard(useIsFocused() && pastedText.trim() !== '');

  useEffect(() => () => setUiState({ pastedText: '' }), [setUiState]);

  function clearText(reason: TableRefusal | null): void {
    setUiState({ pastedText: '' });
    setInputKey(inputKey + 1);
    setRefusal(reason);
  }

  function handleChangeText(text: string): void {
    if (text.length > MAX_CHARACTER_COUNT) {
      // Laying out a text of this length would block the screen.
      clearText({ code: 'tooManyCharacters' });
      return;
    }
    setUiState({ pastedText: text });
    setRefusal(null);
  }

  function handleCheck(): void {
    const table = splitTable(pastedText);
    if ('code' in table) setRefusal(table);
    else navigation.navigate('ImportPreview');
  }

  return (
    <Screen
      header={
        <PageHeader title={t('clientImport.pasteTitle')} leadingButton="close">
          {pastedText !== '' && (
            <HeaderTextButton label={t('common.clear')} onPress={() => clearText(null)} />
          )}
        </PageHeader>
      }
      footer={
        <>
          {refusal && <RefusalNotice refusal={refusal} />}
          <Button label={t('clientImport.check')} isDisabled={refusal !== null} onPress={handleCheck} />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <Text>{t('clientImport.instructions')}</Text>
          <ExampleTable />
        </Card>
        <Card>
          <TextField
            key={inputKey}
            label={t('clientImport.text')}
            placeholder={t('clientImport.placeholder')}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            initialText={pastedText}
            onChangeText={handleChangeText}
            className="h-48"
          />
        </Card>
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
