import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/** Lets a covered screen render a new `value` at low priority, after the screen that the user sees. */
export function useDeferredWhileBlurred<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
