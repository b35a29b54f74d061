import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface OptionRowProps {
  label: string;
  detail?: string | null;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 border-b border-border py-2 active:opacity-60"
    >
      <View className="flex-1">
        <Text className={mergeClassNames('text-subheading', isSelected && 'font-strong text-primary')}>
          {label}
        </Text>
        {detail ? <Text className="text-secondary text-muted">{detail}</Text> : null}
      </View>
      {isSelected && <Icon name="checkmark" color="primary" size={22} />}
    </Pressable>
  );
}
