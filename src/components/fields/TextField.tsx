import { type ReactNode, type Ref, useState } from 'react';
import { type TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { useThemeColors } from '../../theme/useThemeColors';
import { BareInput } from './BareInput';
import { Field, type FieldProps, getFieldBoxClassName } from './Field';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'returnKeyType'
  | 'onSubmitEditing'
  | 'className'
>;

interface TextBoxProps extends InputOptions {
  label: string;
  /** The current text. It is read on mount only: to replace it, remount the box with another `key`. */
  initialText: string;
  onChangeText: (text: string) => void;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Uncontrolled, because a `value` or `maxLength` prop interrupts Japanese IME composition on iOS. */
function UncontrolledTextBox({
  label,
  initialText,
  isInvalid,
  leading,
  trailing,
  className,
  ...inputProps
}: TextBoxProps): ReactNode {
  const [defaultValue] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getFieldBoxClassName({ isInvalid, isFocused })}>
      {leading}
      <BareInput
        {...inputProps}
        aria-label={label}
        defaultValue={defaultValue}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={mergeClassNames(
          'flex-1 self-stretch px-3 py-2.5',
          inputProps.multiline && 'max-h-56 min-h-24',
          className,
        )}
      />
      {trailing}
    </View>
  );
}

/** A native input reverts to `defaultValue` when its color or font scale changes, so those remount it. */
export function TextBox(props: TextBoxProps): ReactNode {
  const textColor = useThemeColors().text;
  const { fontScale } = useWindowDimensions();
  return <UncontrolledTextBox key={`${textColor}:${fontScale}`} {...props} />;
}

export function TextField({ isRequired, hint, error, ...boxProps }: FieldProps & TextBoxProps): ReactNode {
  return (
    <Field label={boxProps.label} isRequired={isRequired} hint={hint} error={error}>
      <TextBox {...boxProps} isInvalid={error !== undefined} />
    </Field>
  );
}
