import type { ReactElement } from 'react';
import type { MemberImport } from '../../api';
import { SectionLabel, useToast } from '../../components';
import { useServices } from '../../services';
import { formatCount } from '../../utils';
import { buildRejectedRowsCsv } from './rejectedRows';

/** The heading of the rejected rows, with the action that shares them. */
export function RejectedRowsLabel({
  report,
}: {
  report: MemberImport;
}): ReactElement {
  const { fileSharing } = useServices();
  const toast = useToast();

  function shareRows(): void {
    fileSharing
      .shareTextFile({
        content: buildRejectedRowsCsv(report),
        fileName: 'Rows-to-fix.csv',
        mimeType: 'text/csv',
      })
      .catch(() => toast.showError('We couldn’t share the file. Try again.'));
  }

  return (
    <SectionLabel
      title={`${formatCount(report.rejectedRows.length, 'row')} to fix`}
      action={{ label: 'Share as CSV', onPress: shareRows }}
    />
  );
}
