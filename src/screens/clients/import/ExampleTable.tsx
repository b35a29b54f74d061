import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '../../../components/fields/Field';
import { DividedRows } from '../../../components/primitives/Card';
import { Text } from '../../../components/primitives/Text';
import { useLocale } from '../../../i18n/LocaleContext';
import { mergeClassNames } from '../../../theme/mergeClassNames';
import { BAR_MAX_FONT_SCALE } from '../../../theme/tokens';

export function ExampleTable(): ReactNode {
  const { t } = useLocale();
  const rows = t('clientImport.exampleTable').split('\n');
  return (
    <Field label={t('clientImport.example')}>
      <View className="overflow-hidden rounded-lg border border-border">
        <DividedRows>
          {rows.map((row, rowIndex) => (
            <View
              key={row}
              accessible
              className={mergeClassNames('flex-row', rowIndex === 0 && 'bg-primaryTint')}
            >
              {row.split('|').map((cell) => (
                <Text
                  key={cell}
                  maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  className={mergeClassNames(
                    'flex-1 py-1.5 pl-2 text-caption',
                    rowIndex === 0 && 'font-strong text-primaryText',
                  )}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </DividedRows>
      </View>
    </Field>
  );
}
