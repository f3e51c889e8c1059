import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns from 'lucide-react-native/icons/columns-3';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { IconTile, ListGroup, ListRow } from '../../components';
import { useBranchOptions } from '../branches/useBranchOptions';
import { DATE_ORDER_LABELS, describeDateReading } from './dateOrders';
import type { DraftStepProps } from './DraftStepProps';
import { PickerRow } from './PickerRow';
import { SheetRow } from './SheetRow';

export interface ImportSettingsProps extends DraftStepProps {
  onEditColumns: () => void;
  onEditDateOrder: () => void;
}

/** How the file was read, each part with the way to change it. */
export function ImportSettings({
  draft,
  onChange,
  onEditColumns,
  onEditDateOrder,
}: ImportSettingsProps): ReactElement {
  const branchOptions = useBranchOptions();
  const { columns, sheetNames, ambiguousDate, dateOrder } = draft.report;
  const skippedColumns = columns.filter(
    ({ field, sample }) => field === null && sample !== '',
  );
  const skippedNames = skippedColumns.map(({ header }) => header || 'untitled');
  const hasBranchColumn = columns.some(({ field }) => field === 'branch');
  return (
    <ListGroup>
      {sheetNames.length > 1 && <SheetRow draft={draft} onChange={onChange} />}
      <ListRow
        leading={<IconTile icon={Columns} tone="violet" />}
        title="Columns"
        subtitle={
          skippedNames.length > 0
            ? `Not imported: ${skippedNames.join(', ')}`
            : 'All matched'
        }
        subtitleLineCount={2}
        onPress={onEditColumns}
      />
      {ambiguousDate !== null && dateOrder !== null && (
        <ListRow
          leading={<IconTile icon={CalendarDays} tone="info" />}
          title={`Dates: ${DATE_ORDER_LABELS[dateOrder].toLowerCase()}`}
          subtitle={`${ambiguousDate} is ${describeDateReading(
            ambiguousDate,
            dateOrder,
          )}`}
          onPress={onEditDateOrder}
        />
      )}
      {branchOptions.length > 1 && (
        <PickerRow
          icon={MapPin}
          title={hasBranchColumn ? 'Branch, when blank' : 'Branch'}
          options={branchOptions}
          value={draft.options.branchId}
          onSelect={branchId => onChange({ branchId })}
        />
      )}
    </ListGroup>
  );
}
