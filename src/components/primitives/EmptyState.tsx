import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** Omitted where the keyboard may leave little space. */
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-3 self-center px-3 py-8">
      {icon && (
        <View className="mb-1 h-28 w-28 items-center justify-center rounded-full bg-primaryTint">
          <Icon name={icon} color="primaryText" size={52} />
        </View>
      )}
      <Text role="heading" className="text-center font-strong text-heading text-title">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      <View className="mt-2 gap-3 self-stretch">{children}</View>
    </View>
  );
}
