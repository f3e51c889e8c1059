import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import {
  applySaveError,
  getErrorMessage,
  hasErrorCode,
  omitPlaceholder,
  useCreateUserMutation,
  useListUsersQuery,
  useUpdateUserMutation,
} from '../../api';
import type { User } from '../../api';
import {
  Avatar,
  Banner,
  Button,
  ChoiceField,
  EmailField,
  EmptyState,
  FormScreen,
  ListGroup,
  ListRow,
  Pill,
  QueryScreen,
  ScreenHeader,
  ScrollScreen,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import { useCurrentUser, useSelectedBranch } from '../../store';
import { useBranchOptions } from '../branches/useBranchOptions';
import { DeactivateUserButton } from './DeactivateUserButton';
import { RoleField } from './RoleField';
import { buildUserFormValues, userFormSchema } from './userFormSchema';
import type { UserFormValues } from './userFormSchema';

export function UserFormScreen({
  route,
}: RootScreenProps<'UserForm'>): ReactElement {
  const userId = route.params?.userId;
  return userId === undefined ? <UserForm /> : <EditUserForm userId={userId} />;
}

function EditUserForm({ userId }: { userId: string }): ReactElement {
  const query = omitPlaceholder(useListUsersQuery());
  const header = <ScreenHeader title="Team member" leading="close" />;
  return (
    <QueryScreen query={query} header={header}>
      {({ items }) => {
        const user = items.find(({ id }) => id === userId);
        return user ? (
          <UserForm user={user} />
        ) : (
          <ScrollScreen header={header}>
            <EmptyState
              icon={UserX}
              tone="neutral"
              title="No longer on the team"
              message="They can still sign in as a member. Invite them again to give them a role."
            />
          </ScrollScreen>
        );
      }}
    </QueryScreen>
  );
}

function describeSubmission(user: User | undefined): {
  label: string;
  successMessage: string;
} {
  if (user === undefined) {
    return { label: 'Send invitation', successMessage: 'Invitation sent' };
  }
  return user.active
    ? { label: 'Save changes', successMessage: 'Changes saved' }
    : { label: 'Reactivate', successMessage: `${user.name} can sign in again` };
}

function UserForm({ user }: { user?: User }): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const currentUserId = useCurrentUser().id;
  const branchOptions = useBranchOptions();
  const [createUser] = useCreateUserMutation();
  const [updateUser] = useUpdateUserMutation();
  const form = useForm({
    resolver: zodResolver(userFormSchema),
    defaultValues: buildUserFormValues(user, useSelectedBranch().id),
  });
  const { control, formState } = form;
  const guard = useDiscardGuard(formState.isDirty);
  const role = useWatch({ control, name: 'role' });
  const isCurrentUser = user?.id === currentUserId;
  const submission = describeSubmission(user);

  function closeForm(successMessage: string): void {
    toast.showSuccess(successMessage);
    guard.allowLeave();
    navigation.goBack();
  }

  async function saveUser({ email, ...values }: UserFormValues): Promise<void> {
    const { error } = await (user
      ? updateUser({
          id: user.id,
          // Saving an active user leaves `active` out, so that it cannot undo a deactivation made elsewhere.
          updateUserRequest: user.active ? values : { ...values, active: true },
        })
      : createUser({ createUserRequest: { email, ...values } }));
    if (hasErrorCode(error, 'user_already_exists')) {
      form.setError('email', { message: getErrorMessage(error) });
    } else if (error) {
      applySaveError(error, form);
    } else {
      closeForm(submission.successMessage);
    }
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={user ? 'Team member' : 'Invite someone'}
          leading="close"
        />
      }
      errorMessage={formState.errors.root?.message}
      footer={
        <Button
          label={submission.label}
          isLoading={formState.isSubmitting}
          onPress={form.handleSubmit(saveUser)}
        />
      }
    >
      {user && (
        <ListGroup>
          <ListRow
            title={user.name}
            subtitle={user.email}
            leading={<Avatar name={user.name} />}
            trailing={
              <Pill
                label={user.active ? 'Active' : 'Deactivated'}
                tone={user.active ? 'accent' : 'neutral'}
              />
            }
          />
        </ListGroup>
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={100}
        onNext={user ? undefined : () => form.setFocus('email')}
      />
      {!user && (
        <EmailField
          control={control}
          name="email"
          label="E-mail"
          autoComplete="off"
          hint="They sign in with a code sent to this address."
        />
      )}
      <RoleField control={control} />
      {isCurrentUser && role !== 'admin' && (
        <Banner
          tone="warning"
          message="You will stop being an owner"
          detail="Only another owner can give the role back."
        />
      )}
      {role !== 'admin' && branchOptions.length > 1 && (
        <ChoiceField
          control={control}
          name="branchIds"
          label="Branches"
          mode="multiple"
          options={branchOptions}
        />
      )}
      {user?.active && !isCurrentUser && (
        <DeactivateUserButton user={user} onSuccess={closeForm} />
      )}
      {guard.sheet}
    </FormScreen>
  );
}
