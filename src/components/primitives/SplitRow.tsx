import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Places its children at both ends of a line, and on separate lines when they do not fit. */
export function SplitRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center justify-between gap-x-2">{children}</View>;
}

export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <SplitRow>
      <Text className="shrink text-secondary text-muted">{label}</Text>
      <Text className="shrink grow text-right text-secondary">{value}</Text>
    </SplitRow>
  );
}
