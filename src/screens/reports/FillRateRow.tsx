import type { ReactElement } from 'react';
import type { SlotTotals } from '../../api';
import { MeterRow } from '../../components';

/** `slots` must include at least one slot. */
export function FillRateRow({ slots }: { slots: SlotTotals }): ReactElement {
  return (
    <MeterRow
      label="Fill rate"
      value={`${slots.fillPercentage}%`}
      fraction={slots.bookedCount / slots.capacity}
    />
  );
}
