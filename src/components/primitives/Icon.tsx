import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { useThemeColors } from '../../theme/useThemeColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or row that contains it carries the accessible name. */
export function Icon({ name, color = 'muted', size = 20 }: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export function IconTile({ name }: { name: IconName }): ReactNode {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-field bg-primaryTint">
      <Icon name={name} color="primaryText" />
    </View>
  );
}
