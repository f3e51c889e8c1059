import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionLabel,
  SegmentedControl,
  Stack,
} from '../../components';
import { useBranches } from '../../store';
import { formatCount } from '../../utils';
import { DATE_ORDER_LABELS, describeDateReading } from './dateOrders';
import type { DraftStepProps } from './DraftStepProps';
import { PickerRow } from './PickerRow';
import { PreviewSummaryCard } from './PreviewSummaryCard';
import { RejectedRowsLabel } from './RejectedRowsLabel';
import { RowList } from './RowList';
import { SheetRow } from './SheetRow';

interface PreviewStepProps extends DraftStepProps {
  onEditColumns: () => void;
  onEditDateOrder: () => void;
  onChooseFile: () => void;
  onSave: () => void;
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { draft, errorMessage, isUpdating, onChooseFile, onSave } = props;
  const { report } = draft;
  const { createdCount, previewRows, rejectedRows } = report;
  const [segment, setSegment] = useState('accepted');
  const isShowingRejected =
    rejectedRows.length > 0 && (segment === 'rejected' || createdCount === 0);

  const header = (
    <Stack>
      <PreviewSummaryCard report={report} />
      <ImportSettings {...props} />
      {createdCount > 0 && rejectedRows.length > 0 && (
        <SegmentedControl
          label="Rows"
          options={[
            { value: 'accepted', label: 'Ready', count: createdCount },
            { value: 'rejected', label: 'To fix', count: rejectedRows.length },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      {createdCount === 0 && !isShowingRejected && (
        <EmptyState
          isCompact
          icon={UserCheck}
          title="Everyone is already here"
          message="Each name and phone number matches a member. Their details stay as they are."
        />
      )}
      {isShowingRejected && <RejectedRowsLabel report={report} />}
      {!isShowingRejected && createdCount > 0 && (
        <SectionLabel
          title={
            createdCount > previewRows.length
              ? `First ${previewRows.length} members`
              : 'New members'
          }
        />
      )}
    </Stack>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Preview"
          subtitle={draft.document.fileName}
          actions={
            <IconButton
              icon={FileSpreadsheet}
              label="Change file"
              onPress={onChooseFile}
            />
          }
        />
      }
      footer={
        <>
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          <Button
            label={
              createdCount > 0
                ? `Import ${formatCount(createdCount, 'member')}`
                : 'Choose another file'
            }
            isLoading={isUpdating}
            onPress={createdCount > 0 ? onSave : onChooseFile}
          />
        </>
      }
    >
      <RowList
        header={header}
        columns={report.columns}
        rows={isShowingRejected ? rejectedRows : previewRows}
      />
    </Screen>
  );
}

function ImportSettings({
  draft,
  onChange,
  onEditColumns,
  onEditDateOrder,
}: PreviewStepProps): ReactElement {
  const branches = useBranches();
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
      {branches.length > 1 && (
        <PickerRow
          icon={MapPin}
          title={hasBranchColumn ? 'Branch, when blank' : 'Branch'}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={draft.options.branchId}
          onSelect={branchId => onChange({ branchId })}
        />
      )}
    </ListGroup>
  );
}
