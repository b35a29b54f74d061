import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Badge } from '../../../components/primitives/Badge';
import { Card } from '../../../components/primitives/Card';
import { Icon, type IconName } from '../../../components/primitives/Icon';
import { Text } from '../../../components/primitives/Text';

interface SectionCardProps {
  icon: IconName;
  title: string;
  count?: number;
  isInitiallyExpanded?: boolean;
  /** Shown above the children while the section has no records. */
  emptyMessage: string;
  /** Defaults to whether `count` is 0. */
  isEmpty?: boolean;
  children: ReactNode;
}

/** A collapsible card of the client page. */
export function SectionCard({
  icon,
  title,
  count = 0,
  isInitiallyExpanded = false,
  emptyMessage,
  isEmpty,
  children,
}: SectionCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '180deg' : '0deg') }],
  }));
  return (
    <Card className="gap-0 py-0">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-2.5 py-2 active:opacity-60"
      >
        <Icon name={icon} color="primary" size={22} />
        <View className="flex-1 flex-row items-center gap-2">
          <Text className="shrink font-strong text-subheading text-title">{title}</Text>
          {count > 0 && <Badge tone="primary" label={String(count)} />}
        </View>
        <Animated.View style={chevronStyle}>
          <Icon name="chevron-down" color="primary" />
        </Animated.View>
      </Pressable>
      {isExpanded && (
        <Animated.View entering={FadeIn}>
          <View className="border-t border-border pb-1">
            {(isEmpty ?? count === 0) && (
              <Text className="pb-2 pt-3 text-secondary text-muted">{emptyMessage}</Text>
            )}
            {children}
          </View>
        </Animated.View>
      )}
    </Card>
  );
}
