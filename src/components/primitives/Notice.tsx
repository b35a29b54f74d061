import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import type { ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: {
    container: 'border-primaryTint bg-primaryTint',
    text: 'text-primaryText',
    icon: 'information-circle',
    color: 'primaryText',
  },
  warning: {
    container: 'border-warningBorder bg-warningTint',
    text: 'text-warningText',
    icon: 'warning',
    color: 'warningText',
  },
  error: {
    container: 'border-dangerBorder bg-dangerTint',
    text: 'text-dangerText',
    icon: 'alert-circle',
    color: 'dangerText',
  },
} satisfies Record<string, { container: string; text: string; icon: IconName; color: ColorName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  /** Shows that a tap on the notice leads somewhere. */
  hasChevron?: boolean;
}

export function Notice({ tone, message, hasChevron = false }: NoticeProps): ReactNode {
  const { container, text, icon, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2 rounded-field border px-3 py-2',
        container,
      )}
    >
      <Icon name={icon} color={color} />
      <Text className={mergeClassNames('flex-1 font-strong text-secondary', text)}>{message}</Text>
      {hasChevron && <Icon name="chevron-forward" color={color} size={18} />}
    </View>
  );
}
