import { formatInteger } from '../../utils';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Secondary text in a picker. */
  description?: string;
  /** Shown after the label of a chip or segment. */
  count?: number;
}

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function formatOptionLabel({ label, count }: Option<unknown>): string {
  return count === undefined ? label : `${label} ${formatInteger(count)}`;
}
