export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value extends string, Details = unknown> {
  options: (Option<Value> & Details)[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}
