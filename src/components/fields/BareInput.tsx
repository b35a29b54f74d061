import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { FONT_SIZES, MAX_FONT_SCALE } from '../../theme/tokens';
import { useThemeColors } from '../../theme/useThemeColors';
import { FONT_PADDING_STYLE } from '../primitives/Text';

// No line height: on iOS it pushes the text of a single-line input off center.
const INPUT_STYLE = { ...FONT_PADDING_STYLE, fontSize: FONT_SIZES.subheading.fontSize };

/** A themed `TextInput` with no box. The box around it shows the focus. */
export function BareInput({ className, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const colors = useThemeColors();
  return (
    <TextInput
      {...props}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      className={mergeClassNames('min-w-0 font-regular text-text', className)}
      style={INPUT_STYLE}
    />
  );
}
