import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ValidationCode } from '../../domain/validation';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';

interface InlineFieldProps {
  label: string;
  detail?: string;
  error?: ValidationCode;
  children: ReactNode;
}

/** Places a label and its detail on the left of a number box, and the error below both. */
export function InlineField({ label, detail, error, children }: InlineFieldProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <View className="grow basis-28">
          <Text className="font-strong">{label}</Text>
          {detail ? <Text className="text-caption text-muted">{detail}</Text> : null}
        </View>
        {children}
      </View>
      {error && <FieldError code={error} />}
    </View>
  );
}
