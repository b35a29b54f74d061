import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SavedWorkRow } from '../../../components/clients/SavedWorkRow';
import { RadioGroup } from '../../../components/fields/RadioGroup';
import { ListBody } from '../../../components/layout/ListBody';
import { Screen } from '../../../components/layout/Screen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { RowsCard } from '../../../components/primitives/Card';
import { GroupHeading } from '../../../components/primitives/Headings';
import { Text } from '../../../components/primitives/Text';
import { type Interview, listInterviews } from '../../../domain/selfCheck';
import type { Quote } from '../../../domain/types';
import { useAppStore, useClientCase } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { useAppNavigation } from '../../../navigation/routes';
import { ToolCard } from './ToolCard';

const SAVED_LISTS = ['savedQuotes', 'savedSelfChecks'] as const;

function SavedWorkCard({ record }: { record: Quote | Interview }): ReactNode {
  const { t } = useLocale();
  const clientName = useClientCase(record.clientId)?.client.tradeName;
  return (
    <RowsCard>
      <SavedWorkRow record={record} title={clientName ?? t('clientList.noClient')} />
    </RowsCard>
  );
}

export function CalculateScreen(): ReactNode {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const quotes = useAppStore((state) => state.records.quotes);
  const selfCheckResults = useAppStore((state) => state.records.selfCheckResults);
  const [listName, setListName] = useState<(typeof SAVED_LISTS)[number]>('savedQuotes');
  const lists = {
    savedQuotes: [...quotes].reverse(),
    savedSelfChecks: listInterviews(selfCheckResults).reverse(),
  };

  function startSelfCheck(): void {
    setListName('savedSelfChecks');
    navigation.navigate('SelfCheck', {});
  }

  function startQuote(): void {
    setListName('savedQuotes');
    navigation.navigate('QuoteEditor', {});
  }

  return (
    <Screen header={<TabHeader title={t('tabs.calculate')} subtitle={t('calculate.subtitle')} />}>
      <ListBody<Quote | Interview>
        data={lists[listName]}
        keyExtractor={({ id }) => id}
        renderRow={(record) => <SavedWorkCard record={record} />}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2.5">
            <ToolCard
              icon="checkbox-outline"
              title={t('selfCheck.title')}
              summary={t('calculate.selfCheckSummary')}
              onPress={startSelfCheck}
            />
            <ToolCard
              icon="receipt-outline"
              title={t('quote.title')}
              summary={t('calculate.quoteSummary')}
              onPress={startQuote}
            />
            <GroupHeading title={t('calculate.saved')} />
            <RadioGroup
              variant="segments"
              label={t('calculate.saved')}
              options={SAVED_LISTS}
              value={listName}
              getOptionLabel={(name) => t(`calculate.${name}`, { count: lists[name].length })}
              onChange={setListName}
            />
          </View>
        }
        ListEmptyComponent={
          <Text className="py-8 text-center text-muted">
            {t(listName === 'savedQuotes' ? 'calculate.noQuotes' : 'calculate.noSelfChecks')}
          </Text>
        }
      />
    </Screen>
  );
}
