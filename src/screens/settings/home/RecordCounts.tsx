import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/primitives/Text';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocale } from '../../../i18n/LocaleContext';
import { formatInteger } from '../../../i18n/numberFormats';

export function RecordCounts(): ReactNode {
  const { t } = useLocale();
  const { clientCases, quotes } = useAppStore((state) => state.records);

  function countCaseRows(name: 'changes' | 'checklists' | 'schedules'): number {
    return clientCases.reduce((sum, clientCase) => sum + clientCase[name].length, 0);
  }

  const counts = [
    { label: t('settings.clients'), count: clientCases.length },
    { label: t('settings.changes'), count: countCaseRows('changes') },
    { label: t('settings.checklists'), count: countCaseRows('checklists') },
    { label: t('settings.schedules'), count: countCaseRows('schedules') },
    { label: t('settings.quotes'), count: quotes.length },
  ];
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-2 py-3">
      {counts.map(({ label, count }) => (
        <View key={label} accessible aria-label={`${label}: ${count}`} className="grow items-center">
          <Text className="font-strong text-heading text-title">{formatInteger(count)}</Text>
          <Text className="text-caption text-muted">{label}</Text>
        </View>
      ))}
    </View>
  );
}
