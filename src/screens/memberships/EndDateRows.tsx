import type { ReactElement } from 'react';
import type { FreezePreview } from '../../api';
import { KeyValueRow } from '../../components';
import { formatDate } from '../../utils';
import { SideEffectRows } from './SideEffectRows';

export function EndDateRows({
  preview,
}: {
  preview: FreezePreview;
}): ReactElement {
  return (
    <>
      <KeyValueRow
        label="End date now"
        value={formatDate(preview.previousEndDate)}
      />
      <KeyValueRow
        label="New end date"
        value={formatDate(preview.endDate)}
        valueColor="accent"
      />
      <SideEffectRows {...preview} />
    </>
  );
}
