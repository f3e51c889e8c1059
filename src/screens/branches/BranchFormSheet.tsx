import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  applySaveError,
  useCreateBranchMutation,
  useUpdateBranchMutation,
} from '../../api';
import type { Branch, BranchRequest } from '../../api';
import { FormSheet, TextField, useToast } from '../../components';
import { createTextInputSchema, MAX_NAME_LENGTH } from '../../utils';

const branchSchema = z.object({
  name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter a name for the branch.'),
});
const FIELD_MESSAGES = { name: 'Another branch has this name.' };

interface BranchFormSheetProps {
  /** Undefined for a new branch. */
  branch?: Branch;
  onClose: () => void;
}

export function BranchFormSheet({
  branch,
  onClose,
}: BranchFormSheetProps): ReactElement {
  const toast = useToast();
  const [createBranch] = useCreateBranchMutation();
  const [updateBranch] = useUpdateBranchMutation();
  const form = useForm({
    resolver: zodResolver(branchSchema),
    defaultValues: { name: branch?.name ?? '' },
  });

  async function saveBranch(branchRequest: BranchRequest): Promise<boolean> {
    const { error } = await (branch
      ? updateBranch({ id: branch.id, branchRequest })
      : createBranch({ branchRequest }));
    if (error) {
      applySaveError(error, form, FIELD_MESSAGES);
      return false;
    }
    toast.showSuccess(branch ? 'Branch renamed' : 'Branch added');
    return true;
  }

  return (
    <FormSheet
      form={form}
      title={branch ? 'Rename branch' : 'New branch'}
      submitLabel="Save branch"
      onSubmit={saveBranch}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Downtown"
        hint={branch && 'Receipts already issued keep the old name.'}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
        maxLength={100}
      />
    </FormSheet>
  );
}
