import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '../../../components/primitives/Card';
import { Icon, type IconName } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';

interface ToolCardProps {
  icon: IconName;
  title: string;
  summary: string;
  onPress: () => void;
}

export function ToolCard({ icon, title, summary, onPress }: ToolCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={summary}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3.5 py-5">
        <View className="h-14 w-14 items-center justify-center rounded-card bg-primary">
          <Icon name={icon} color="onPrimary" size={28} />
        </View>
        <View className="flex-1">
          <Text className="font-strong text-heading text-title">{title}</Text>
          <Text className="text-secondary text-muted">{summary}</Text>
        </View>
        <Icon name="chevron-forward" />
      </Card>
    </Pressable>
  );
}
