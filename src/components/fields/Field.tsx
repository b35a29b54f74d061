import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ValidationCode } from '../../domain/validation';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: ValidationCode;
}

/** Places a label above a control, and its error or hint below. */
export function Field({
  label,
  isRequired = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1">
      <Text className="text-secondary text-muted">{isRequired ? `${label} *` : label}</Text>
      {children}
      {error && <FieldError code={error} />}
      {hint ? <Text className="text-caption text-muted">{hint}</Text> : null}
    </View>
  );
}

/** Returns the classes of the rounded box around an input or a picker value. */
export function getFieldBoxClassName({
  isInvalid = false,
  isFocused = false,
}: {
  isInvalid?: boolean;
  isFocused?: boolean;
}): string {
  return mergeClassNames(
    'min-h-12 flex-row items-center rounded-field border border-outline bg-field',
    isFocused && 'border-primary',
    isInvalid && 'border-dangerText',
  );
}
