import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '../../theme/mergeClassNames';
import { Text } from '../primitives/Text';
import type { ChoiceProps } from './choice';

const SEGMENT_CLASS_NAMES = {
  group: 'rounded-field bg-border',
  target: 'min-w-11 max-w-full grow p-[3px]',
  option: 'min-h-[38px] rounded-lg border-transparent bg-border px-0.5',
  text: 'text-body',
};

const CELL_CLASS_NAMES = {
  group: '-m-0.5',
  option: 'min-h-11 rounded-field border-border bg-field px-1',
  text: 'text-body',
};

const VARIANTS = {
  segments: SEGMENT_CLASS_NAMES,
  compactSegments: { ...SEGMENT_CLASS_NAMES, text: 'text-secondary' },
  chips: {
    group: 'gap-x-1.5',
    target: 'min-w-11 max-w-full py-1',
    option: 'min-h-9 rounded-full border-border bg-surface px-3',
    text: 'text-secondary',
  },
  buttons: {
    group: '-m-1',
    target: 'min-w-[45%] max-w-full grow p-1',
    option: 'min-h-12 rounded-xl border-primaryTint bg-primaryTint px-3',
    text: 'font-strong text-primaryText',
  },
  wideCells: { ...CELL_CLASS_NAMES, target: 'min-w-[33.3%] grow p-0.5' },
  narrowCells: { ...CELL_CLASS_NAMES, target: 'min-w-[16.6%] p-0.5' },
};

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  variant: keyof typeof VARIANTS;
}

/** Selects one of a few options, drawn as segments, chips or grid cells. They wrap when they do not fit. */
export function RadioGroup<Value extends string | number>({
  variant,
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  const classNames = VARIANTS[variant];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClassNames('flex-row flex-wrap', classNames.group)}
    >
      {options.map((option) => {
        const isSelected = option === value;
        // Among numbered cells, a worded option takes a line of its own.
        const isFullWidth = variant === 'narrowCells' && typeof option === 'string';
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className={mergeClassNames('active:opacity-70', classNames.target, isFullWidth && 'w-full')}
          >
            <View
              className={mergeClassNames(
                'grow justify-center border',
                classNames.option,
                isSelected && 'border-primary bg-primary',
              )}
            >
              <Text
                className={mergeClassNames(
                  'text-center',
                  classNames.text,
                  isSelected && 'font-strong text-onPrimary',
                )}
              >
                {getOptionLabel(option)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
