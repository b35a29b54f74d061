import type { ReactNode } from 'react';

import { useDisclosure } from '../../hooks/useDisclosure';
import { type OptionListProps, OptionSheet } from './OptionSheet';
import { PickerBox } from './PickerBox';

interface SelectBoxProps<Value> extends OptionListProps<Value> {
  placeholder?: string;
  isInvalid?: boolean;
}

export function SelectBox<Value extends string | number>({
  placeholder,
  isInvalid,
  ...listProps
}: SelectBoxProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const { label, value, getOptionLabel } = listProps;
  return (
    <>
      <PickerBox
        label={label}
        valueText={value === null ? undefined : getOptionLabel(value)}
        placeholder={placeholder}
        isInvalid={isInvalid}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...listProps} onDismiss={sheet.close} />}
    </>
  );
}
