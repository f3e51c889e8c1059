import { z } from 'zod/v3';
import type { User } from '../../api';
import {
  createTextInputSchema,
  emailInputSchema,
  MAX_NAME_LENGTH,
} from '../../utils';

export const userFormSchema = z
  .object({
    name: createTextInputSchema(MAX_NAME_LENGTH, 'Enter their name.'),
    email: emailInputSchema,
    role: z.enum(['admin', 'staff', 'trainer', 'member']),
    branchIds: z.array(z.string()),
  })
  .refine(({ role, branchIds }) => role === 'admin' || branchIds.length > 0, {
    path: ['branchIds'],
    message: 'Choose at least one branch.',
  });

export type UserFormValues = z.infer<typeof userFormSchema>;

/** `defaultBranchId` applies to a new user, and to an admin, who has no branches of their own. */
export function buildUserFormValues(
  user: User | undefined,
  defaultBranchId: string,
): UserFormValues {
  return {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'staff',
    branchIds: user?.branchIds.length ? user.branchIds : [defaultBranchId],
  };
}
