import { type ReactNode, useRef, useState } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import { yenAmountSchema } from '../../domain/numberInput';
import { useLocale } from '../../i18n/LocaleContext';
import { formatYen } from '../../i18n/numberFormats';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';
import { BareInput } from './BareInput';
import { getFieldBoxClassName } from './Field';

/** The box grows with its text up to this many characters. */
const MAX_VISIBLE_LENGTH = 11;

interface YenBoxProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
}

interface NumberBoxProps extends YenBoxProps {
  unit?: string;
  placeholder?: string;
  /** Shown over the input while it is not focused. The typed text itself is never rewritten. */
  formattedText?: string;
  inputMode?: 'numeric' | 'decimal';
  className?: string;
}

export function NumberBox({
  label,
  text,
  onChangeText,
  isInvalid,
  unit,
  placeholder,
  formattedText,
  inputMode = 'numeric',
  className,
}: NumberBoxProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const showsFormattedText = formattedText !== undefined && !isFocused;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      className={mergeClassNames(
        getFieldBoxClassName({ isInvalid, isFocused }),
        'min-w-[92px] justify-end gap-1 px-3',
        className,
      )}
    >
      <View className="min-w-8 justify-center self-stretch">
        <BareInput
          ref={inputRef}
          aria-label={label}
          value={text}
          onChangeText={onChangeText}
          placeholder={placeholder}
          inputMode={inputMode}
          selectTextOnFocus
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute h-full w-full p-0 text-right"
        />
        <View
          aria-hidden
          pointerEvents="none"
          className={mergeClassNames('bg-field pl-1', !showsFormattedText && 'opacity-0')}
        >
          <Text className="text-right text-subheading">
            {formattedText ?? (text.slice(0, MAX_VISIBLE_LENGTH) || placeholder)}
          </Text>
        </View>
      </View>
      {unit ? <Text className="text-secondary text-muted">{unit}</Text> : null}
    </Pressable>
  );
}

export function YenBox(props: YenBoxProps): ReactNode {
  const { t } = useLocale();
  const amountYen = yenAmountSchema.safeParse(props.text).data;
  return (
    <NumberBox
      {...props}
      placeholder={t('field.amount')}
      formattedText={amountYen === undefined ? undefined : formatYen(amountYen)}
      className="min-w-[116px]"
    />
  );
}
