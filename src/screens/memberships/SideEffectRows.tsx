import type { ReactElement } from 'react';
import type { SideEffects } from '../../api';
import { KeyValueRow } from '../../components';
import { useFormatters } from '../../utils';

export function SideEffectRows({
  movedRenewals,
  removedFreezes,
}: SideEffects): ReactElement {
  const { formatDateRange } = useFormatters();
  return (
    <>
      {movedRenewals.map(({ id, startDate, endDate }) => (
        <KeyValueRow
          key={id}
          label="Renewal moves to"
          value={formatDateRange(startDate, endDate)}
        />
      ))}
      {removedFreezes.map(({ id, startDate, endDate }) => (
        <KeyValueRow
          key={id}
          label="Freeze removed"
          value={formatDateRange(startDate, endDate)}
          valueColor="warning"
        />
      ))}
    </>
  );
}
