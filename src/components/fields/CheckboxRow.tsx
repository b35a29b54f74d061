import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  detail?: string;
  accessory?: ReactNode;
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  isChecked,
  onToggle,
  detail,
  accessory,
  isDisabled = false,
}: CheckboxRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onToggle}
      className="min-h-12 shrink grow flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'h-6 w-6 items-center justify-center rounded-md border-2',
          isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface',
          isDisabled && 'opacity-40',
        )}
      >
        {isChecked && <Icon name="checkmark-sharp" color="onPrimary" size={18} />}
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {detail ? <Text className="text-caption text-muted">{detail}</Text> : null}
      </View>
      {accessory}
    </Pressable>
  );
}
