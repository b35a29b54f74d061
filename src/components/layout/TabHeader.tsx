import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BAR_MAX_FONT_SCALE } from '../../theme/tokens';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactNode {
  return (
    <View className="gap-2.5 pb-3 pt-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text
            role="heading"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="font-strong text-display text-onSolid"
          >
            {title}
          </Text>
          <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-secondary text-onSolid">
            {subtitle}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

interface TabHeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function TabHeaderButton({ icon, label, onPress }: TabHeaderButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <Icon name={icon} color="onSolid" size={22} />
      <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-caption text-onSolid">
        {label}
      </Text>
    </Pressable>
  );
}
