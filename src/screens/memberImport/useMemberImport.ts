import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  getErrorMessage,
  hasErrorCode,
  isApiError,
  useUploadMemberImportMutation,
} from '../../api';
import type { ImportOptions, MemberImport } from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services';
import type { PickedDocument } from '../../services';
import { useSelectedBranch } from '../../store';
import { formatCount } from '../../utils';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const TOO_LARGE_MESSAGE =
  'This file is over the limit of 10 MB or 50,000 rows. Split it, or copy the members into a new sheet.';

export interface ImportDraft {
  document: PickedDocument;
  options: ImportOptions;
  /** The reply to `document` with `options`. */
  report: MemberImport;
  isSaved: boolean;
}

export interface UploadProgress {
  fileName: string;
  isDryRun: boolean;
  fraction: number;
}

interface MemberImportFlow {
  draft: ImportDraft | null;
  progress: UploadProgress | null;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  /** Resolves to whether the preview was updated. */
  changeOptions: (changes: Partial<ImportOptions>) => Promise<boolean>;
  saveMembers: () => Promise<void>;
}

function describeFailure(error: unknown, isDryRun: boolean): string {
  if (hasErrorCode(error, 'payload_too_large')) {
    return TOO_LARGE_MESSAGE;
  }
  if (!isDryRun && isApiError(error) && error.status === null) {
    return 'We couldn’t confirm the import. Check your connection and try again: nobody is added twice.';
  }
  return getErrorMessage(error);
}

export function useMemberImport(): MemberImportFlow {
  const navigation = useNavigation();
  const { documentPicker, haptics } = useServices();
  const branch = useSelectedBranch();
  const toast = useToast();
  const [uploadImport] = useUploadMemberImportMutation();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [progress, setProgress] = useState<UploadProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isUploading = useRef(false);

  async function upload(
    document: PickedDocument,
    options: ImportOptions,
    isDryRun: boolean,
  ): Promise<MemberImport | undefined> {
    if (isUploading.current) {
      return undefined;
    }
    isUploading.current = true;
    setErrorMessage(null);
    setProgress({ fileName: document.fileName, isDryRun, fraction: 0 });
    // A progress event may follow the reply.
    const onProgress = (fraction: number): void =>
      setProgress(current => current && { ...current, fraction });
    const { data: report, error } = await uploadImport({
      document,
      options,
      isDryRun,
      onProgress,
    });
    isUploading.current = false;
    setProgress(null);
    if (report) {
      setDraft({ document, options, report, isSaved: !isDryRun });
    } else {
      setErrorMessage(describeFailure(error, isDryRun));
    }
    return report;
  }

  async function chooseFile(): Promise<void> {
    let document: PickedDocument | null;
    try {
      document = await documentPicker.pickSpreadsheet();
    } catch {
      setErrorMessage(
        'We couldn’t open that file. Save it to this phone and try again.',
      );
      return;
    }
    if (document === null) {
      return;
    }
    setDraft(null);
    if ((document.byteCount ?? 0) > MAX_FILE_BYTES) {
      setErrorMessage(TOO_LARGE_MESSAGE);
    } else {
      await upload(document, { branchId: branch.id }, true);
    }
  }

  async function changeOptions(
    changes: Partial<ImportOptions>,
  ): Promise<boolean> {
    const report =
      draft &&
      (await upload(draft.document, { ...draft.options, ...changes }, true));
    return Boolean(report);
  }

  async function saveMembers(): Promise<void> {
    const report =
      draft && (await upload(draft.document, draft.options, false));
    if (report && navigation.isFocused()) {
      haptics.trigger('success');
    } else if (report) {
      toast.showSuccess(`${formatCount(report.createdCount, 'member')} added`);
    }
  }

  return {
    draft,
    progress,
    errorMessage,
    chooseFile,
    changeOptions,
    saveMembers,
  };
}
