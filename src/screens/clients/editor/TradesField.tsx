import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { Field } from '../../../components/fields/Field';
import { PickerBox } from '../../../components/fields/PickerBox';
import { Sheet } from '../../../components/layout/Sheet';
import { Badge } from '../../../components/primitives/Badge';
import { Button } from '../../../components/primitives/Button';
import { Text } from '../../../components/primitives/Text';
import { listTrades, sortTradeIds, TRADES } from '../../../domain/catalog';
import { toggleValue } from '../../../domain/collections';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocale } from '../../../i18n/LocaleContext';

interface TradesFieldProps {
  tradeIds: readonly string[];
  onChange: (tradeIds: string[]) => void;
}

export function TradesField({ tradeIds, onChange }: TradesFieldProps): ReactNode {
  const { t, language } = useLocale();
  const sheet = useDisclosure();
  const tradeNames = listTrades(tradeIds).map(({ label }) => label[language]);

  function toggleTrade(tradeId: string): void {
    onChange(sortTradeIds(toggleValue(tradeIds, tradeId)));
  }

  return (
    <Field label={t('field.trades')}>
      <PickerBox
        label={t('field.trades')}
        valueText={tradeNames.length > 0 ? tradeNames.join(t('common.listSeparator')) : undefined}
        placeholder={t('clientEditor.chooseTrades')}
        icon="chevron-forward"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('field.trades')}
          layout="fill"
          onDismiss={sheet.close}
          footer={
            <>
              <Text className="text-center text-secondary text-muted">
                {t('clientEditor.selectedTrades', { count: tradeIds.length })}
              </Text>
              <Button label={t('common.done')} onPress={sheet.close} />
            </>
          }
        >
          <FlashList
            data={TRADES}
            keyExtractor={({ id }) => id}
            renderItem={({ item: trade }) => (
              <View className="border-b border-border">
                <CheckboxRow
                  label={trade.label[language]}
                  accessory={<Badge tone="outlined" label={trade.abbreviation} />}
                  isChecked={tradeIds.includes(trade.id)}
                  onToggle={() => toggleTrade(trade.id)}
                />
              </View>
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
