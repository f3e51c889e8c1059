import { useState } from 'react';
import { api, getErrorMessage, isApiError } from '../../api';
import type { ExportKind, ExportSummary } from '../../api';
import { DownloadError, useServices } from '../../services';
import { fetchAccessToken, useAppDispatch } from '../../store';
import type { ReportFilter } from './reportFilter';

const EXPORT_CHANGED_STATUS = 409;
const DOWNLOAD_FAILED_MESSAGE =
  'The file couldn’t be downloaded, so nothing was shared. Try again.';

interface ShareExport {
  /** Resolves to whether the file reached the share sheet. */
  shareExport: (kind: ExportKind, summary: ExportSummary) => Promise<boolean>;
  isSharing: boolean;
  errorMessage?: string;
}

/** The server refuses a file whose row count or total is no longer that of `summary`. */
function buildQuery(
  { from, to, branchId }: ReportFilter,
  { rowCount, total }: ExportSummary,
): string {
  return new URLSearchParams({
    from,
    to,
    ...(branchId && { branchId }),
    expectedRowCount: String(rowCount),
    ...(total && { expectedTotal: total }),
  }).toString();
}

export function useShareExport(filter: ReportFilter): ShareExport {
  const dispatch = useAppDispatch();
  const { fileSharing, serverUrl } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function shareExport(
    kind: ExportKind,
    summary: ExportSummary,
  ): Promise<boolean> {
    setIsSharing(true);
    setErrorMessage(undefined);
    try {
      await fileSharing.shareRemoteFile({
        url: `${serverUrl}/reports/${kind}.csv?${buildQuery(filter, summary)}`,
        accessToken: await dispatch(fetchAccessToken()),
        fileName: summary.fileName,
        mimeType: 'text/csv',
      });
      return true;
    } catch (error) {
      if (
        error instanceof DownloadError &&
        error.status === EXPORT_CHANGED_STATUS
      ) {
        dispatch(api.util.invalidateTags(['reports']));
        setErrorMessage(
          getErrorMessage({ code: 'export_changed', status: error.status }),
        );
      } else {
        setErrorMessage(
          isApiError(error) ? getErrorMessage(error) : DOWNLOAD_FAILED_MESSAGE,
        );
      }
      return false;
    } finally {
      setIsSharing(false);
    }
  }

  return { shareExport, isSharing, errorMessage };
}
