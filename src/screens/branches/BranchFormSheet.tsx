import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  applyFieldErrors,
  getErrorMessage,
  useCreateBranchMutation,
  useUpdateBranchMutation,
} from '../../api';
import type { Branch } from '../../api';
import { Button, Sheet, TextField, useToast } from '../../components';
import type { SheetVisibilityProps } from '../../components';
import { createTextInputSchema } from '../../utils';

const branchSchema = z.object({
  name: createTextInputSchema(100, 'Enter a name for the branch.'),
});
const FIELD_MESSAGES = { name: 'Another branch has this name.' };

export function BranchFormSheet({
  branch,
  isVisible,
  onClose,
}: SheetVisibilityProps & { branch?: Branch }): ReactElement {
  const toast = useToast();
  const [createBranch] = useCreateBranchMutation();
  const [updateBranch] = useUpdateBranchMutation();
  const form = useForm({
    resolver: zodResolver(branchSchema),
    defaultValues: { name: branch?.name ?? '' },
  });

  const saveBranch = form.handleSubmit(async branchRequest => {
    const { error } = await (branch
      ? updateBranch({ id: branch.id, branchRequest })
      : createBranch({ branchRequest }));
    if (!error) {
      onClose();
      toast.showSuccess(branch ? 'Branch renamed' : 'Branch added');
    } else if (!applyFieldErrors(error, form, FIELD_MESSAGES)) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={branch ? 'Rename branch' : 'New branch'}
      errorMessage={form.formState.errors.root?.message}
      footer={
        <Button
          label="Save branch"
          isLoading={form.formState.isSubmitting}
          onPress={saveBranch}
        />
      }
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
    </Sheet>
  );
}
