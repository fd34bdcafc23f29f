/** One choice of a SegmentedControl, ChipGroup or SelectField. */
export interface Option<Value> {
  value: Value;
  label: string;
}
