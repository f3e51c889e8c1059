import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { getErrorMessage, useUpdateUserMutation } from '../../api';
import type { User } from '../../api';
import {
  Avatar,
  Button,
  ConfirmSheet,
  ListGroup,
  SwitchRow,
} from '../../components';
import { getFirstName } from '../../utils';

interface DeactivateUserButtonProps {
  user: User;
  onSuccess: (successMessage: string) => void;
}

export function DeactivateUserButton({
  user,
  onSuccess,
}: DeactivateUserButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [keepsMemberAccess, setKeepsMemberAccess] = useState(user.isMember);
  const [updateUser, { error, isLoading, reset }] = useUpdateUserMutation();
  const firstName = getFirstName(user.name);

  async function deactivateUser(): Promise<void> {
    const result = await updateUser({
      id: user.id,
      updateUserRequest: keepsMemberAccess
        ? { role: 'member' }
        : { active: false },
    });
    if (!result.error) {
      setIsConfirming(false);
      onSuccess(
        keepsMemberAccess
          ? `${user.name} is now only a member`
          : `${user.name} deactivated`,
      );
    }
  }

  return (
    <>
      <Button
        label="Deactivate"
        variant="secondary"
        icon={UserX}
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        illustration={<Avatar name={user.name} size={64} />}
        title={`Deactivate ${firstName}?`}
        message="They lose staff access at once, on every phone. What they recorded stays."
        footnote="Give any classes they teach to another trainer."
        confirmLabel={`Deactivate ${firstName}`}
        isDestructive
        isLoading={isLoading}
        errorMessage={error && getErrorMessage(error)}
        onConfirm={deactivateUser}
      >
        {user.isMember && (
          <ListGroup>
            <SwitchRow
              label="Keep their member sign-in"
              description="They can still see their own plan and book classes."
              value={keepsMemberAccess}
              onChange={setKeepsMemberAccess}
            />
          </ListGroup>
        )}
      </ConfirmSheet>
    </>
  );
}
