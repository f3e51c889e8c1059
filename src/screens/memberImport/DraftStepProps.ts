import type { ImportOptions } from '../../api';
import type { ImportDraft } from './useMemberImport';

/** The props of every step between choosing the file and saving it. */
export interface DraftStepProps {
  draft: ImportDraft;
  errorMessage: string | null;
  isUpdating: boolean;
  onChange: (changes: Partial<ImportOptions>) => void;
}
