import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from './Text';

const TONES = {
  neutral: { container: 'bg-border', text: 'text-text' },
  primary: { container: 'bg-primaryTint', text: 'text-primaryText' },
  success: { container: 'bg-successTint', text: 'text-successText' },
  outlined: {
    container: 'rounded-md border border-border bg-field px-2 py-px',
    text: 'font-regular text-text',
  },
};

export type BadgeTone = keyof typeof TONES;

export function Badge({ label, tone }: { label: string; tone: BadgeTone }): ReactNode {
  return (
    <View className={mergeClassNames('max-w-full rounded-full px-2.5 py-0.5', TONES[tone].container)}>
      <Text className={mergeClassNames('font-strong text-caption', TONES[tone].text)}>{label}</Text>
    </View>
  );
}
