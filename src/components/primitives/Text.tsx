import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { MAX_FONT_SCALE } from '../../theme/tokens';

/** Android adds padding for the tall ascenders of Noto Sans JP unless this is off. */
export const FONT_PADDING_STYLE = { includeFontPadding: false };

export function Text({ className, ...props }: Omit<TextProps, 'style'>): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      className={mergeClassNames('font-regular text-body text-text', className)}
      style={FONT_PADDING_STYLE}
    />
  );
}
