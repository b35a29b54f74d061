import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowsCard } from './primitives/Card';
import { type IconName, IconTile } from './primitives/Icon';
import { Text } from './primitives/Text';

interface Explanation {
  icon: IconName;
  title: string;
  message: string;
}

export function ExplanationCard({ items }: { items: readonly Explanation[] }): ReactNode {
  return (
    <RowsCard>
      {items.map(({ icon, title, message }) => (
        <View key={title} className="flex-row items-center gap-3 py-3">
          <IconTile name={icon} />
          <View className="flex-1">
            <Text className="font-strong">{title}</Text>
            <Text className="text-secondary text-muted">{message}</Text>
          </View>
        </View>
      ))}
    </RowsCard>
  );
}
