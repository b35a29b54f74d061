import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ChoiceProps } from './choice';
import { RadioGroup } from './RadioGroup';

/** Chips for a bar that does not scroll with the page. They stay on one line and scroll sideways. */
export function FilterChips<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      <RadioGroup {...props} variant="chips" />
    </ScrollView>
  );
}
