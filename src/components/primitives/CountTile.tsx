import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatInteger } from '../../i18n/numberFormats';
import { mergeClassNames } from '../../theme/mergeClassNames';
import { BAR_MAX_FONT_SCALE } from '../../theme/tokens';
import { Text } from './Text';

interface CountTileProps {
  label: string;
  count: number;
  /** The text color of a count above zero. */
  countClassName: string;
}

export function CountTile({ label, count, countClassName }: CountTileProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${count}`}
      className="flex-1 rounded-xl border border-border bg-surface px-2.5 pb-2 pt-1"
    >
      <Text
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className={mergeClassNames('font-strong text-display', count > 0 ? countClassName : 'text-muted')}
      >
        {formatInteger(count)}
      </Text>
      <Text maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-caption text-muted">
        {label}
      </Text>
    </View>
  );
}
