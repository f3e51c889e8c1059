import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { omitPlaceholder, useGetExportSummaryQuery } from '../../api';
import type { ExportKind, ExportSummary } from '../../api';
import {
  Button,
  Card,
  CardsSkeleton,
  IconTile,
  KeyValueRow,
  QueryView,
  Row,
  Sheet,
  Stack,
  Text,
  useIsNarrow,
} from '../../components';
import { formatCount, joinDetails, useFormatters } from '../../utils';
import { ChipGrid } from './ChipGrid';
import { useBranchLabel } from './reportFilter';
import type { ReportFilter } from './reportFilter';
import { useShareExport } from './useShareExport';

interface ExportFile {
  label: string;
  description: string;
  /** The file lists the present state, whatever the period. */
  ignoresPeriod?: boolean;
}

const EXPORT_FILES: Record<ExportKind, ExportFile> = {
  revenue: {
    label: 'Revenue',
    description: 'One row per payment or refund, with tax',
  },
  accounting: {
    label: 'Accounting',
    description: 'Date, description and amount only',
  },
  attendance: { label: 'Attendance', description: 'One row per visit' },
  members: {
    label: 'Members',
    description: 'Contact details, plan and balance',
    ignoresPeriod: true,
  },
  dues: {
    label: 'Dues',
    description: 'Members who owe money',
    ignoresPeriod: true,
  },
  staff: { label: 'Staff', description: 'Members added, fees and classes run' },
};
const FILE_OPTIONS = Object.entries(EXPORT_FILES).map(([kind, { label }]) => ({
  value: kind as ExportKind,
  label,
}));

interface ExportSheetProps {
  initialKind: ExportKind;
  filter: ReportFilter;
  /** Called once the sheet has left the screen. Unmount it then. */
  onClose: () => void;
}

export function ExportSheet({
  initialKind,
  filter,
  onClose,
}: ExportSheetProps): ReactElement {
  const { formatDateRange } = useFormatters();
  const branchLabel = useBranchLabel(filter.branchId);
  const isNarrow = useIsNarrow();
  const [kind, setKind] = useState(initialKind);
  const [isVisible, setIsVisible] = useState(true);
  const { shareExport, isSharing, errorMessage } = useShareExport(filter);
  const query = omitPlaceholder(
    useGetExportSummaryQuery(
      { kind, ...filter },
      { refetchOnMountOrArgChange: true },
    ),
  );
  const summary = query.currentData;
  const file = EXPORT_FILES[kind];

  async function shareFile(): Promise<void> {
    if (summary && (await shareExport(kind, summary))) {
      setIsVisible(false);
    }
  }

  return (
    <Sheet
      title="Export CSV"
      subtitle={joinDetails(
        file.ignoresPeriod
          ? 'As of today'
          : formatDateRange(filter.from, filter.to),
        branchLabel,
      )}
      isVisible={isVisible}
      errorMessage={errorMessage}
      onClose={() => setIsVisible(false)}
      onHidden={onClose}
      footer={
        <Button
          icon={Share2}
          label={
            summary?.rowCount
              ? `Share ${formatCount(summary.rowCount, 'row')}`
              : 'Share'
          }
          isDisabled={!summary?.rowCount}
          isLoading={isSharing}
          onPress={shareFile}
        />
      }
    >
      <ChipGrid
        label="File"
        columnCount={isNarrow ? 2 : 3}
        options={FILE_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <QueryView
        query={query}
        isCompact
        skeleton={<CardsSkeleton heights={[134]} />}
      >
        {data => <SummaryCard file={file} summary={data} />}
      </QueryView>
    </Sheet>
  );
}

function SummaryCard({
  file,
  summary,
}: {
  file: ExportFile;
  summary: ExportSummary;
}): ReactElement {
  const { formatMoney, formatNumber } = useFormatters();
  return (
    <Card testID="export-summary" style={styles.summary}>
      <Row>
        <IconTile icon={FileSpreadsheet} tone="accent" />
        <Stack fill gap="xxs">
          <Text variant="captionStrong">{summary.fileName}</Text>
          <Text variant="caption" color="textMuted">
            {summary.rowCount === 0
              ? `Nothing to export ${file.ignoresPeriod ? 'today' : 'for this period'}`
              : file.description}
          </Text>
        </Stack>
      </Row>
      <KeyValueRow label="Rows" value={formatNumber(summary.rowCount)} />
      {summary.total !== null && (
        <KeyValueRow label="Total" value={formatMoney(summary.total)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 134 },
});
