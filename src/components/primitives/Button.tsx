import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import type { ColorName } from '../../theme/tokens';
import { useThemeColors } from '../../theme/useThemeColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { container: 'bg-primary', text: 'text-onPrimary', color: 'onPrimary' },
  secondary: { container: 'bg-primaryTint', text: 'text-primaryText', color: 'primaryText' },
  destructive: { container: 'bg-danger', text: 'text-onSolid', color: 'onSolid' },
  pill: {
    container: 'min-h-11 rounded-full bg-primaryTint px-3.5',
    text: 'text-secondary text-primaryText',
    color: 'primaryText',
  },
  link: { container: 'min-h-11 px-0', text: 'text-body text-primary', color: 'primary' },
  destructiveLink: { container: 'min-h-11 px-0', text: 'text-body text-dangerText', color: 'dangerText' },
} satisfies Record<string, { container: string; text: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers when several buttons have the same label. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { container, text, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl p-2 active:opacity-70',
        container,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text className={mergeClassNames('shrink text-center font-strong text-subheading', text)}>{label}</Text>
    </Pressable>
  );
}
