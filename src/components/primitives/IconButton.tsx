import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 22 }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center active:opacity-60"
    >
      <Icon name={icon} color={color} size={size} />
    </Pressable>
  );
}
