import type { AxiosProgressEvent } from 'axios';
import type { PickedDocument } from '../services';
import { api } from './api';
import { getInvalidatedTags } from './cacheTags';
import type {
  DateOrder,
  ImportField,
  MemberImport,
} from './generated/endpoints';
import { operations } from './generated/operations';

const IMPORT_TIMEOUT_MS = 300_000;

export interface ImportOptions {
  branchId: string;
  sheetName?: string;
  /** The field of each column. */
  mapping?: (ImportField | null)[];
  dateOrder?: DateOrder;
}

interface UploadArgs {
  document: PickedDocument;
  options: ImportOptions;
  isDryRun: boolean;
  /** Receives the fraction of the file that has been sent. */
  onProgress: (fraction: number) => void;
}

function buildFormData({ document, options, isDryRun }: UploadArgs): FormData {
  const mapping = options.mapping && JSON.stringify(options.mapping);
  const fields = { ...options, mapping, dryRun: String(isDryRun) };
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  document.appendToFormData(formData, 'file');
  return formData;
}

const { method, path, tag, responseSchema } = operations.importMembers;

/** Replaces the generated `importMembers`, which would send its form as JSON. */
export const { useUploadMemberImportMutation } = api.injectEndpoints({
  endpoints: builder => ({
    uploadMemberImport: builder.mutation<MemberImport, UploadArgs>({
      query: args => ({
        method,
        url: path,
        body: buildFormData(args),
        timeout: IMPORT_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) =>
          args.onProgress(progress),
      }),
      responseSchema,
      // An import whose reply was lost may have been saved, so failures invalidate too.
      invalidatesTags: (_result, _error, { isDryRun }) =>
        isDryRun ? [] : getInvalidatedTags(tag),
    }),
  }),
});
