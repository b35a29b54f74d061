import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '../layout/Sheet';
import type { ChoiceProps } from './choice';
import { OptionRow } from './OptionRow';
import { RadioGroup } from './RadioGroup';

export interface OptionListProps<Value> extends ChoiceProps<Value> {
  /** `rows` lists the options with their details. The others lay short labels out as a grid. */
  layout?: 'rows' | 'wideCells' | 'narrowCells';
  getOptionDetail?: (option: Value) => string;
}

export function OptionSheet<Value extends string | number>({
  layout = 'rows',
  getOptionDetail,
  onDismiss,
  ...choice
}: OptionListProps<Value> & { onDismiss: () => void }): ReactNode {
  function handleSelect(option: Value): void {
    onDismiss();
    if (option !== choice.value) choice.onChange(option);
  }

  return (
    <Sheet title={choice.label} onDismiss={onDismiss}>
      {layout === 'rows' ? (
        <View role="radiogroup">
          {choice.options.map((option) => (
            <OptionRow
              key={option}
              label={choice.getOptionLabel(option)}
              detail={getOptionDetail?.(option)}
              isSelected={option === choice.value}
              onPress={() => handleSelect(option)}
            />
          ))}
        </View>
      ) : (
        <RadioGroup {...choice} variant={layout} onChange={handleSelect} />
      )}
    </Sheet>
  );
}
