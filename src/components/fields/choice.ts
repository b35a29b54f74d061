/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}
