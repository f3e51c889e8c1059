import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SectionLabel,
  SegmentedControl,
  Stack,
} from '../../components';
import { formatCount } from '../../utils';
import { ImportSettings } from './ImportSettings';
import type { ImportSettingsProps } from './ImportSettings';
import { PreviewSummaryCard } from './PreviewSummaryCard';
import { RejectedRowsLabel } from './RejectedRowsLabel';
import { RowList } from './RowList';

interface PreviewStepProps extends ImportSettingsProps {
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
