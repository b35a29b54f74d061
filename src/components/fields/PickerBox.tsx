import type { ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { useLocale } from '../../i18n/LocaleContext';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Icon, type IconName } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { getFieldBoxClassName } from './Field';

interface PickerBoxProps {
  label: string;
  /** Undefined while nothing is selected. */
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like an input, and opens a sheet or a picker. */
export function PickerBox({
  label,
  valueText,
  onPress,
  placeholder,
  icon = 'chevron-down',
  isInvalid,
  onClear,
}: PickerBoxProps): ReactNode {
  const { t } = useLocale();
  const isClearable = onClear !== undefined && valueText !== undefined;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View className={getFieldBoxClassName({ isInvalid })}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={handlePress}
        className="shrink grow flex-row items-center justify-between gap-2 self-stretch px-3 py-2 active:opacity-60"
      >
        <Text className={mergeClassNames('shrink text-subheading', valueText === undefined && 'text-muted')}>
          {valueText ?? placeholder}
        </Text>
        {!isClearable && <Icon name={icon} color={icon === 'calendar-outline' ? 'primary' : 'muted'} />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}
